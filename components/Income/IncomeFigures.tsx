import { memo, useState, type ReactNode } from 'react';
import { AmountRow, Card, Choices, Figure, Wrap } from '@/components/ui';
import type { IncomeReport } from '@/hooks/income/useIncome';
import { useProfile } from '@/hooks/profile/useProfile';
import { useFormat } from '@/hooks/ui/useFormat';
import { incomeIn } from '@/utils/income';
import { AgingCard } from './AgingCard';
import { IncomeChart } from './IncomeChart';

interface IncomeFiguresProps {
	report: IncomeReport;
}

/** Shows the report for one currency at a time, since sums never mix currencies. */
export const IncomeFigures = memo(function IncomeFigures({ report }: IncomeFiguresProps): ReactNode {
	const { money } = useFormat();
	const defaultCurrency = useProfile().currency;
	const [selectedCurrency, setSelectedCurrency] = useState<string | null>(null);
	const currencies = [...new Set([defaultCurrency, ...[...report.months, ...report.owed].map((row) => row.currency)])];
	const currency = currencies.find((code) => code === selectedCurrency) ?? defaultCurrency;
	const income = incomeIn(report.months, currency, report.period);

	return (
		<>
			{currencies.length > 1 && (
				<Choices
					variant='chips'
					label='Currency'
					options={Object.fromEntries(currencies.map((code) => [code, code]))}
					value={currency}
					onChange={setSelectedCurrency}
				/>
			)}
			<Wrap className='gap-2.5'>
				<Figure label='Billed' amounts={[money(income.billedCents, currency)]} />
				<Figure label='Collected' amounts={[money(income.collectedCents, currency)]} tone='success' />
			</Wrap>
			<Card className='pb-1'>
				<IncomeChart report={report} currency={currency} />
				<AmountRow isTotal label='Tax billed' value={money(income.taxCents, currency)} />
			</Card>
			<AgingCard rows={report.owed.filter((row) => row.currency === currency)} />
		</>
	);
});
