import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { cn } from './cn';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
	icon: IconName;
	title: string;
	message: string;
	/** What to do next. */
	children?: ReactNode;
}

/** On a shorter screen, the icon would push the actions under the floating button. */
const MIN_HEIGHT_FOR_ICON = 760;

export const EmptyState = ({ icon, title, message, children }: EmptyStateProps): ReactNode => {
	const { height, fontScale } = useWindowDimensions();
	const isCompact = children !== undefined && height / fontScale < MIN_HEIGHT_FOR_ICON;

	return (
		<View className={cn('w-full max-w-dialog gap-2 self-center', !isCompact && 'py-8')}>
			{!isCompact && (
				<View className='mb-2 h-17 w-17 items-center justify-center self-center rounded-2xl bg-field'>
					<Icon name={icon} size={34} />
				</View>
			)}
			<Text role='heading' look='title' className='text-center'>
				{title}
			</Text>
			<Text tone='soft' className={cn('text-center', !isCompact && 'mb-3')}>
				{message}
			</Text>
			{children}
		</View>
	);
};
