import type { ReactNode } from 'react';
import { AmountRow, Card, Section, Text } from '@/components/ui';
import { useFormat } from '@/hooks/ui/useFormat';
import { AGE_LIMITS, type OwedByAge } from '@/types/report';

const formatAgeBucket = (bucketIndex: number): string => {
	const lowerLimit = AGE_LIMITS[bucketIndex - 1];
	const upperLimit = AGE_LIMITS[bucketIndex];
	if (lowerLimit === undefined) return 'Not due yet';
	return upperLimit === undefined ? `Over ${lowerLimit} days late` : `${lowerLimit + 1} to ${upperLimit} days late`;
};

interface AgingCardProps {
	rows: OwedByAge[];
}

export const AgingCard = ({ rows }: AgingCardProps): ReactNode => {
	const { money, number } = useFormat();
	return (
		<Section title='Owed to you today'>
			<Card className='py-1'>
				{rows.map(({ age, cents, currency, invoices }) => (
					<AmountRow key={age} label={`${formatAgeBucket(age)} (${number(invoices)})`} value={money(cents, currency)} />
				))}
				{rows.length === 0 && (
					<Text tone='soft' className='py-2.5'>
						Nobody owes you anything.
					</Text>
				)}
			</Card>
		</Section>
	);
};
