import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { Split } from './Split';
import { Text } from './Text';

interface SectionHeadingProps {
	title: string;
	action?: ButtonProps | false;
	className?: string;
}

export const SectionHeading = ({ title, action, className }: SectionHeadingProps): ReactNode => {
	const heading = (
		<Text role='heading' look='strong' className={action ? 'shrink' : className}>
			{title}
		</Text>
	);
	if (!action) return heading;
	return (
		<Split className={className}>
			{heading}
			<Button variant='link' className='-my-2.5 -mr-2' {...action} />
		</Split>
	);
};

interface SectionProps extends Omit<SectionHeadingProps, 'className'> {
	children: ReactNode;
}

export const Section = ({ title, action, children }: SectionProps): ReactNode => (
	<View className='gap-2'>
		<SectionHeading title={title} action={action} />
		{children}
	</View>
);
