import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
	icon: IconName;
	title: string;
	message: string;
	/** What to do next. */
	children?: ReactNode;
}

export const EmptyState = ({ icon, title, message, children }: EmptyStateProps): ReactNode => (
	<View className='w-full max-w-dialog gap-2 self-center py-8'>
		<View className='mb-2 h-17 w-17 items-center justify-center self-center rounded-2xl bg-field'>
			<Icon name={icon} size={34} />
		</View>
		<Text role='heading' look='title' className='text-center'>
			{title}
		</Text>
		<Text tone='soft' className='mb-3 text-center'>
			{message}
		</Text>
		{children}
	</View>
);
