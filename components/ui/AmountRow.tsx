import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from './cn';
import { SPLIT, YIELDS } from './Split';
import { Tap } from './Tap';
import { Text } from './Text';

interface AmountRowProps {
	label: string;
	value: string;
	/** Draws a divider above the row and sets it in bold. */
	isTotal?: boolean;
	/** Makes the row a button and styles `value` as a link. */
	onPress?(): unknown;
}

export const AmountRow = ({ label, value, isTotal, onPress }: AmountRowProps): ReactNode => {
	const content = (
		<>
			<Text look={isTotal ? 'strong' : 'body'} className={YIELDS}>
				{label}
			</Text>
			<Text look={isTotal || onPress ? 'strong' : 'body'} tone={onPress ? 'link' : 'ink'}>
				{value}
			</Text>
		</>
	);

	return onPress ? (
		<Tap className={cn(SPLIT, '-mx-2 content-center rounded-md px-2')} onPress={onPress}>
			{content}
		</Tap>
	) : (
		<View accessible className={cn(SPLIT, 'py-2.5', isTotal && 'border-t border-rule')}>
			{content}
		</View>
	);
};
