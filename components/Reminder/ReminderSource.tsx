import type { ReactNode } from 'react';
import { UPLOAD_PROBLEMS } from '@/components/Capture/problems';
import { Notice } from '@/components/ui';
import type { WrittenReminder } from '@/hooks/documents/useWrittenReminder';
import { usePrompts } from '@/hooks/ui/usePrompts';

/** States whether the AI or the template produced the reminder, and why. */
export const ReminderSource = ({ fallback }: Pick<WrittenReminder, 'fallback'>): ReactNode => {
	const { offerPro } = usePrompts();

	if (fallback === null) {
		return (
			<Notice
				icon='sparkles'
				title='Written by AI'
				message='The amount, number and date match the invoice. Read it before you share it.'
			/>
		);
	}
	if (fallback === 'free') {
		return (
			<Notice
				title='This is the template'
				message='With Pro, AI writes each reminder.'
				actions={[{ label: 'See Pro', onPress: () => offerPro('reminders') }]}
			/>
		);
	}
	return (
		<Notice title='This is the template' message={`${UPLOAD_PROBLEMS[fallback] ?? 'AI was not used this time'}.`} />
	);
};
