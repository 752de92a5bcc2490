import type { ReactNode } from 'react';
import { Badge, type BadgeVariant } from '@/components/ui';
import type { DisplayStatus } from '@/utils/documents/status';

const BADGES: Record<DisplayStatus, { label: string; variant: BadgeVariant }> = {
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
	status: DisplayStatus;
}

export const StatusBadge = ({ status }: StatusBadgeProps): ReactNode => <Badge {...BADGES[status]} />;
