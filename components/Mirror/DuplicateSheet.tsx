import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DocumentRow } from '@/components/Documents/DocumentRow';
import { Button, Sheet, Text, Wrap } from '@/components/ui';
import { useDocumentChanges } from '@/hooks/documents/useDocumentChanges';
import { useConflictActions } from '@/hooks/mirror/useConflictActions';
import { useFormat } from '@/hooks/ui/useFormat';
import { usePrompts } from '@/hooks/ui/usePrompts';
import type { DocumentSummary } from '@/types/document';
import type { Clash } from '@/types/mirror';

const INSTRUCTIONS: Record<Clash['kind'], string> = {
	number: 'Give the next free number to one that your customer has not seen yet, or delete one you do not need.',
	conversion:
		'Delete the one your customer has not seen. Any payment on it moves to the one you keep. If they have seen both, open one and void it.',
};

const DELETE_WARNINGS: Record<Clash['kind'], string> = {
	number: 'Its lines and payments are deleted with it.',
	conversion: 'Any payment on it moves to the invoice you keep.',
};

interface DuplicateOptionProps {
	conflict: Clash;
	document: DocumentSummary;
}

const DuplicateOption = ({ conflict, document }: DuplicateOptionProps): ReactNode => {
	const { renumberDocument, deleteDuplicateInvoice } = useConflictActions();
	const changes = useDocumentChanges(document.id);
	const { askToDelete, toast } = usePrompts();
	const { money } = useFormat();

	const handleRenumber = async (): Promise<void> => {
		const newNumber = await renumberDocument(document.id);
		if (newNumber) toast(`${document.number} is now ${newNumber}`);
	};

	const handleDelete = async (): Promise<void> => {
		const name = `${document.number} for ${money(document.totalCents, document.currency)}`;
		if (!(await askToDelete(name, DELETE_WARNINGS[conflict.kind]))) return;
		const retained = conflict.documents.find(({ id }) => id !== document.id);
		if (conflict.kind === 'conversion' && retained) await deleteDuplicateInvoice(document.id, retained.id);
		else await changes.remove();
	};

	return (
		<View className='pb-2'>
			<DocumentRow document={document} />
			<Wrap>
				{conflict.documents.some(({ id, number }) => id !== document.id && number === document.number) && (
					<Button variant='outline' label='Renumber' className='grow' onPress={handleRenumber} />
				)}
				<Button variant='danger' label='Delete' className='grow' onPress={handleDelete} />
			</Wrap>
		</View>
	);
};

interface DuplicateSheetProps {
	title: string;
	conflict: Clash;
	onClose(): void;
}

export const DuplicateSheet = ({ title, conflict, onClose }: DuplicateSheetProps): ReactNode => (
	<Sheet title={title} onClose={onClose}>
		<Text>{INSTRUCTIONS[conflict.kind]}</Text>
		{conflict.documents.map((document) => (
			<DuplicateOption key={document.id} conflict={conflict} document={document} />
		))}
	</Sheet>
);
