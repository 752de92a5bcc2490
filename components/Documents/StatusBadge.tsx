import type { ReactNode } from 'react';
import { Badge, type BadgeVariant } from '@/components/ui';
import { useToday } from '@/hooks/app/useToday';
import type { DocumentStatus, DocumentSummary } from '@/types/document';
import { isOverdue } from '@/utils/documents/status';

const BADGES: Record<DocumentStatus | 'overdue', { label: string; variant: BadgeVariant }> = {
	draft: { label: 'Draft', variant: 'plain' },
	sent: { label: 'Sent', variant: 'info' },
	accepted: { label: 'Accepted', variant: 'success' },
	declined: { label: 'Declined', variant: 'plain' },
	unpaid: { label: 'Unpaid', variant: 'plain' },
	overdue: { label: 'Overdue', variant: 'danger' },
	paid: { label: 'Paid', variant: 'success' },
	void: { label: 'Void', variant: 'plain' },
};

interface StatusBadgeProps {
	document: DocumentSummary;
}

export const StatusBadge = ({ document }: StatusBadgeProps): ReactNode => (
	<Badge {...BADGES[isOverdue(document, useToday()) ? 'overdue' : document.status]} />
);
