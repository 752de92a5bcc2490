import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, MenuRow, Split } from '@/components/ui';
import { usePlan } from '@/hooks/plan/usePlan';
import { useLogo } from '@/hooks/profile/useLogo';
import { usePrompts } from '@/hooks/ui/usePrompts';

const THUMBNAIL_SIZE = { width: 140, height: 56 };

export const LogoRow = (): ReactNode => {
	const logo = useLogo();
	const { tier } = usePlan();
	const { askToDelete } = usePrompts();

	const confirmAndRemove = async (): Promise<void> => {
		if (await askToDelete('the logo', 'Your PDFs will have none.')) await logo.remove();
	};

	return (
		<>
			<MenuRow
				leadsOn
				icon='image-outline'
				label={logo.uri ? 'Change logo' : 'Add logo'}
				detail={tier === 'pro' ? 'Shown on your PDFs' : 'Shown on your PDFs with Pro'}
				onPress={logo.choose}
			/>
			{logo.uri !== null && (
				<Split className='pb-2.5'>
					<View className='rounded-md bg-knob p-2'>
						<Image source={logo.uri} accessibilityLabel='Your logo' contentFit='contain' style={THUMBNAIL_SIZE} />
					</View>
					<Button variant='link' label='Remove logo' className='-mr-2' onPress={confirmAndRemove} />
				</Split>
			)}
		</>
	);
};
