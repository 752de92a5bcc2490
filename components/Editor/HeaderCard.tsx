import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StatusBadge } from '@/components/Documents/StatusBadge';
import { cn, SPLIT, TapCard, Text, YIELDS } from '@/components/ui';
import { useToday } from '@/hooks/app/useToday';
import { shortDate } from '@/utils/dates';
import { dueOrPaidLabel, NO_CUSTOMER } from '@/utils/documents/labels';
import { canEdit, getDisplayStatus } from '@/utils/documents/status';
import { dotted } from '@/utils/wording';
import type { EditorSectionProps } from './sheetTypes';

export const HeaderCard = ({ document, onOpenSheet }: EditorSectionProps): ReactNode => {
	const { customerSnapshot, issueDate, validUntil } = document;
	const today = useToday();
	const isEditable = canEdit(document);
	const showsAddCustomer = isEditable && !customerSnapshot;
	const validity = validUntil && `valid until ${shortDate(validUntil, issueDate)}`;

	return (
		<TapCard
			className={cn(SPLIT, 'content-center')}
			disabled={!isEditable}
			accessibilityHint='Edits the customer and dates'
			onPress={() => onOpenSheet({ name: 'details' })}>
			<View className={cn(YIELDS, 'basis-[9rem] gap-0.5')}>
				<Text look='strong' tone={showsAddCustomer ? 'link' : 'ink'}>
					{showsAddCustomer ? 'Add customer' : (customerSnapshot?.name ?? NO_CUSTOMER)}
				</Text>
				<Text look='caption'>{dotted(shortDate(issueDate), validity, dueOrPaidLabel(document, issueDate))}</Text>
			</View>
			<StatusBadge status={getDisplayStatus(document, today)} />
		</TapCard>
	);
};
