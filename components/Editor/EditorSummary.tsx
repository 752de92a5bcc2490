import { router } from 'expo-router';
import { useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui';
import type { FullDocument } from '@/types/document';
import { canEdit } from '@/utils/documents/status';
import { PaymentList } from './PaymentList';
import { ReminderLog } from './ReminderLog';
import type { EditorSectionProps } from './sheetTypes';
import { TextSections } from './TextSections';
import { TotalsCard } from './TotalsCard';

/** The sections below the lines. They are mostly off screen, so they render just after the lines have been drawn. */
export const EditorSummary = ({ document: latestDocument, onOpenSheet }: EditorSectionProps): ReactNode => {
	const document = useDeferredValue<FullDocument | null>(latestDocument, null);
	if (!document) return null;

	return (
		<View className='gap-3'>
			<TotalsCard document={document} onOpenSheet={onOpenSheet} />
			{canEdit(document) && (
				<Button
					variant='outline'
					icon='mic-outline'
					label='Say more lines'
					onPress={() => router.navigate(`/capture?into=${document.id}`)}
				/>
			)}
			<PaymentList document={document} />
			<ReminderLog reminders={document.reminders} />
			<TextSections document={document} onOpenSheet={onOpenSheet} />
		</View>
	);
};
