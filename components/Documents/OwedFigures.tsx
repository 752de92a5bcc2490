import type { ReactNode } from 'react';
import { Figure, Wrap } from '@/components/ui';
import { useOwed } from '@/hooks/documents/useOwed';
import { useProfile } from '@/hooks/profile/useProfile';
import { useFormat } from '@/hooks/ui/useFormat';

interface OwedFiguresProps {
	customerId?: string;
}

export const OwedFigures = ({ customerId }: OwedFiguresProps): ReactNode => {
	const owed = useOwed(customerId);
	const profile = useProfile();
	const { money } = useFormat();
	const nothing = [owed ? money(0, profile.currency) : '…'];

	const amountsOf = (sum: 'outstandingCents' | 'overdueCents'): string[] => {
		const amounts = owed?.filter((row) => row[sum] > 0).map((row) => money(row[sum], row.currency));
		return amounts?.length ? amounts : nothing;
	};
	const overdue = amountsOf('overdueCents');

	return (
		<Wrap className='gap-2.5'>
			<Figure label='Outstanding' amounts={amountsOf('outstandingCents')} />
			<Figure label='Overdue' amounts={overdue} tone={overdue === nothing ? 'ink' : 'danger'} />
		</Wrap>
	);
};
