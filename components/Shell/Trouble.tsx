import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Button, EmptyState } from '@/components/ui';

interface TroubleProps {
	title: string;
	message: string;
	onRetry(): unknown;
	children?: ReactNode;
}

/** Takes the place of a screen that cannot be shown. */
export const Trouble = ({ onRetry, children, ...text }: TroubleProps): ReactNode => (
	<ScrollView className='bg-page' contentContainerClassName='grow justify-center px-6 py-12'>
		<EmptyState icon='construct-outline' {...text}>
			<Button label='Try again' onPress={onRetry} />
			{children}
		</EmptyState>
	</ScrollView>
);
