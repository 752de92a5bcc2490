import { useState, type ReactNode } from 'react';
import { contactLine } from '@/components/Customers/ContactSummary';
import { Button, goBack, Meter, Notice, Screen } from '@/components/ui';
import type { ImportKind, ImportPreview } from '@/hooks/imports/useImportPreview';
import { useProfile } from '@/hooks/profile/useProfile';
import { useFormat } from '@/hooks/ui/useFormat';
import { usePrompts } from '@/hooks/ui/usePrompts';
import type { Contact } from '@/types/customer';
import type { PriceItemFields } from '@/types/priceItem';
import { KIND_LABELS } from '@/utils/documents/labels';
import { counted, dotted } from '@/utils/wording';
import { ImportGroup, type RowDescription } from './ImportGroup';
import { IMPORT_LABELS } from './labels';

interface ImportReviewProps {
	kind: ImportKind;
	preview: ImportPreview;
	onBack(): void;
}

export const ImportReview = ({ kind, preview, onBack }: ImportReviewProps): ReactNode => {
	const format = useFormat();
	const { currency } = useProfile();
	const { toast } = usePrompts();
	const [progress, setProgress] = useState<number | null>(null);
	const { title, noun } = IMPORT_LABELS[kind];
	const rowCount = preview.add.length + preview.update.length;
	const fileProblems = preview.problems.filter(({ row }) => row === null);
	const rowProblems = preview.problems.filter(({ row }) => row !== null);

	const describeRecord = (record: PriceItemFields | Contact): RowDescription => ({
		title: record.name,
		detail:
			'unitPriceCents' in record
				? dotted(format.rate(record, currency), KIND_LABELS[record.kind])
				: contactLine(record),
	});

	const runImport = async (): Promise<void> => {
		setProgress(0);
		const isImported = await preview.apply(setProgress);
		setProgress(null);
		if (!isImported) return;
		toast(`Imported ${counted(rowCount, noun)}`);
		goBack();
	};

	return (
		<Screen
			title={title}
			onBack={onBack}
			footer={
				<>
					{progress !== null && <Meter label='Import progress' share={progress} />}
					{rowCount > 0 ? (
						<Button label={`Import ${counted(rowCount, noun)}`} onPress={runImport} />
					) : (
						<Button label='Try another list' onPress={onBack} />
					)}
				</>
			}>
			{fileProblems.map(({ message }) => (
				<Notice key={message} tone='danger' title='This list can’t be read' message={message} />
			))}
			{rowCount === 0 && fileProblems.length === 0 && <Notice title='Nothing new to import' />}
			<ImportGroup
				title='Skipped'
				items={rowProblems}
				describeItem={({ row, message }) => ({ title: `Row ${row}`, detail: message })}
			/>
			<ImportGroup title='To add' items={preview.add} describeItem={describeRecord} />
			<ImportGroup title='To update' items={preview.update} describeItem={describeRecord} />
			<ImportGroup title='Already saved' items={preview.unchanged} describeItem={describeRecord} />
		</Screen>
	);
};
