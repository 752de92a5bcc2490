import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { EmptyState, Icon, Text, Wrap } from '@/components/ui';
import type { IncomeReport } from '@/hooks/income/useIncome';
import { useFormat } from '@/hooks/ui/useFormat';
import { usePalette } from '@/hooks/ui/usePalette';
import { formatMonth, monthTitle } from '@/utils/dates';
import { incomeIn } from '@/utils/income';
import { toUnits } from '@/utils/money';

const CHART_HEIGHT = 190;

interface IncomeChartProps {
	report: IncomeReport;
	currency: string;
}

export const IncomeChart = ({ report, currency }: IncomeChartProps): ReactNode => {
	const palette = usePalette();
	const { money, number } = useFormat();
	const [width, setWidth] = useState(0);
	const months = report.period.chartMonths.map((date) => ({
		date,
		...incomeIn(report.months, currency, { from: date, to: date }),
	}));

	if (months.every(({ billedCents, collectedCents }) => billedCents === 0 && collectedCents === 0)) {
		return (
			<EmptyState
				icon='bar-chart-outline'
				title='Nothing billed yet'
				message='Your invoices and payments will be charted here by month.'
			/>
		);
	}

	const data = months.map(({ date, billedCents, collectedCents }) => ({
		month: formatMonth(date, 'abbreviated'),
		billed: toUnits(billedCents),
		collected: toUnits(collectedCents),
	}));
	const description = months
		.map(
			({ date, billedCents, collectedCents }) =>
				`${monthTitle(date)}: billed ${money(billedCents, currency)}, collected ${money(collectedCents, currency)}.`,
		)
		.join(' ');

	// Hermes on iOS has no compact notation in Intl.NumberFormat.
	const formatAxisValue = (value: number): string => {
		if (value >= 1e6) return `${number(value / 1e6)}M`;
		return value >= 1e3 ? `${number(value / 1e3)}k` : number(value);
	};

	return (
		<View className='pb-2'>
			<Wrap aria-hidden className='items-center justify-end gap-1.5'>
				<Icon name='square' size={12} tone='link' />
				<Text look='caption' className='mr-2'>
					Billed
				</Text>
				<Icon name='square' size={12} tone='success' />
				<Text look='caption'>Collected</Text>
			</Wrap>
			<View style={{ height: CHART_HEIGHT }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
				{width > 0 && (
					<BarChart
						data={data}
						xKey='month'
						series={[
							{ yKey: 'billed', label: 'Billed', color: palette.link },
							{ yKey: 'collected', label: 'Collected', color: palette.success },
						]}
						width={width}
						height={CHART_HEIGHT}
						legend={false}
						barRadius={3}
						yTickCount={4}
						labelStrategy='show'
						formatXLabel={(month) => String(month).slice(0, data.length > 6 ? 1 : 3)}
						formatYLabel={formatAxisValue}
						accessibilityLabel={description}
						theme={{
							background: palette.card,
							plotBackground: palette.card,
							grid: palette.rule,
							axis: palette.rule,
							text: palette.ink,
							mutedText: palette.soft,
							typography: { fontFamily: 'Inter_400Regular' },
						}}
					/>
				)}
			</View>
		</View>
	);
};
