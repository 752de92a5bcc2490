import type { ReactNode } from 'react';
import { Card, MenuRow, Section } from '@/components/ui';
import { useCsvExport } from '@/hooks/income/useCsvExport';
import type { Period } from '@/utils/periods';

interface CsvExportsProps {
	period: Period;
}

export const CsvExports = ({ period }: CsvExportsProps): ReactNode => {
	const exportCsv = useCsvExport(period);
	return (
		<Section title='Export as CSV'>
			<Card className='py-1'>
				<MenuRow
					icon='receipt-outline'
					label='Export invoices'
					detail={period.title}
					onPress={() => exportCsv('invoices')}
				/>
				<MenuRow
					icon='cash-outline'
					label='Export payments'
					detail={period.title}
					onPress={() => exportCsv('payments')}
				/>
				<MenuRow icon='people-outline' label='Export customers' onPress={() => exportCsv('customers')} />
				<MenuRow icon='pricetags-outline' label='Export price book' onPress={() => exportCsv('prices')} />
			</Card>
		</Section>
	);
};
