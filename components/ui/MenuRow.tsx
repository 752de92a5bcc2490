import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Tap } from './Tap';
import { Text } from './Text';

interface MenuRowProps {
	icon: IconName;
	label: string;
	/** On a disabled row, why. */
	detail?: string;
	destructive?: boolean;
	disabled?: boolean;
	/** It opens another screen. */
	leadsOn?: boolean;
	onPress(): unknown;
}

export const MenuRow = ({ icon, label, detail, destructive, disabled, leadsOn, onPress }: MenuRowProps): ReactNode => {
	const tone = (disabled && 'soft') || (destructive && 'danger') || 'ink';
	return (
		<Tap disabled={disabled} onPress={onPress} className='-mx-2 flex-row items-center gap-3 rounded-md px-2 py-1.5'>
			{(busy) => (
				<>
					<Icon name={icon} size={22} tone={tone} />
					<View className='flex-1'>
						<Text look={disabled ? 'body' : 'strong'} tone={tone}>
							{label}
						</Text>
						{!!detail && <Text look='caption'>{detail}</Text>}
					</View>
					{busy ? <Spinner /> : leadsOn && <Icon name='chevron-forward' size={18} tone='soft' />}
				</>
			)}
		</Tap>
	);
};
