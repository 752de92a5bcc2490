import type { ReactNode } from 'react';
import { Card } from './Card';
import { Text, type Tone } from './Text';

interface FigureProps {
	label: string;
	/** One for each currency. */
	amounts: string[];
	tone?: Tone;
}

/** A headline sum. Put two in a `Wrap`: they share the line while both fit. */
export const Figure = ({ label, amounts, tone }: FigureProps): ReactNode => (
	<Card role='group' aria-label={label} className='min-w-[46%] max-w-full grow px-3'>
		<Text look='caption'>{label}</Text>
		{amounts.map((amount) => (
			<Text key={amount} look='figure' tone={tone}>
				{amount}
			</Text>
		))}
	</Card>
);
