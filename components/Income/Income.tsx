import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Choices, IconButton, TabScreen, Text, Waiting } from '@/components/ui';
import { useToday } from '@/hooks/app/useToday';
import { useIncome } from '@/hooks/income/useIncome';
import type { PeriodLength } from '@/types/report';
import { periodOf } from '@/utils/periods';
import { CsvExports } from './CsvExports';
import { IncomeFigures } from './IncomeFigures';

const PERIOD_OPTIONS: Record<PeriodLength, string> = { month: 'Month', quarter: 'Quarter', year: 'Year' };

export const Income = (): ReactNode => {
	const today = useToday();
	const [selection, setSelection] = useState<{ length: PeriodLength; offset: number }>({ length: 'month', offset: 0 });
	const { length, offset } = selection;
	const period = useMemo(() => periodOf(length, today, offset), [length, today, offset]);
	const report = useIncome(period);

	return (
		<TabScreen title='Income'>
			<View>
				<Choices
					tabs
					label='Period'
					options={PERIOD_OPTIONS}
					value={length}
					onChange={(newLength) => setSelection({ length: newLength, offset: 0 })}
				/>
				<View className='-mb-2 flex-row items-center pt-1'>
					<IconButton
						icon='chevron-back'
						label={`Previous ${length}`}
						onPress={() => setSelection({ length, offset: offset + 1 })}
					/>
					<Text role='heading' look='title' className='flex-1 text-center'>
						{(report?.period ?? period).title}
					</Text>
					<IconButton
						icon='chevron-forward'
						label={`Next ${length}`}
						disabled={offset === 0}
						onPress={() => setSelection({ length, offset: offset - 1 })}
					/>
				</View>
			</View>
			{report ? <IncomeFigures report={report} /> : <Waiting />}
			<CsvExports period={period} />
		</TabScreen>
	);
};
