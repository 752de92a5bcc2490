import { useState, type ReactNode } from 'react';
import { Notice } from '@/components/ui';
import type { Clash } from '@/types/mirror';
import { DuplicateSheet } from './DuplicateSheet';

const formatTitle = ({ kind, documents }: Clash): string =>
	kind === 'conversion'
		? `One estimate has ${documents.length} invoices`
		: `${documents.length} ${documents[0]?.type}s are numbered ${documents[0]?.number}`;

interface DuplicateNoticeProps {
	conflict: Clash;
	/** The number of further conflicts, which are shown after this one is resolved. */
	remainingCount: number;
}

export const DuplicateNotice = ({ conflict, remainingCount }: DuplicateNoticeProps): ReactNode => {
	const [isSheetOpen, setSheetOpen] = useState(false);
	const title = formatTitle(conflict);
	const remainingText = remainingCount > 0 ? ` ${remainingCount} more to review after this.` : '';
	return (
		<>
			<Notice
				tone='warning'
				title={title}
				message={`They were made on different devices, and nothing was dropped.${remainingText}`}
				actions={[{ label: 'Review', onPress: () => setSheetOpen(true) }]}
			/>
			{isSheetOpen && <DuplicateSheet title={title} conflict={conflict} onClose={() => setSheetOpen(false)} />}
		</>
	);
};
