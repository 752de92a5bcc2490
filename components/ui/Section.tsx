import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { Split } from './Split';
import { Text } from './Text';

interface SectionProps {
	title: string;
	action?: ButtonProps | false;
	children?: ReactNode;
}

export const Section = ({ title, action, children }: SectionProps): ReactNode => (
	<View className='gap-2'>
		<Split>
			<Text role='heading' look='strong' className='shrink'>
				{title}
			</Text>
			{action && <Button variant='link' className='-my-2.5 -mr-2' {...action} />}
		</Split>
		{children}
	</View>
);
