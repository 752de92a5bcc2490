import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { DocumentProps } from '@/components/Documents/WithDocument';
import { Button, Card, cn, Input, Notice, Screen, Split, Text, Waiting, Wrap, YIELDS } from '@/components/ui';
import { useServices } from '@/hooks/app/useServices';
import { useToday } from '@/hooks/app/useToday';
import { useDocumentChanges } from '@/hooks/documents/useDocumentChanges';
import { useWrittenReminder } from '@/hooks/documents/useWrittenReminder';
import { useFormat } from '@/hooks/ui/useFormat';
import { useLeaveGuard } from '@/hooks/ui/useLeaveGuard';
import { usePrompts } from '@/hooks/ui/usePrompts';
import { LIMITS } from '@/types/limits';
import { calendarDateOf } from '@/utils/dates';
import { dueOrPaidLabel, NO_CUSTOMER } from '@/utils/documents/labels';
import { dotted } from '@/utils/wording';
import { ReminderSource } from './ReminderSource';

const LOG_QUESTION = {
	title: 'Did you send it?',
	message: 'Sent reminders are listed on the invoice.',
	yes: 'Yes, log it',
	no: 'Not yet',
};

export const Reminder = ({ document }: DocumentProps): ReactNode => {
	const [usesAi, setUsesAi] = useState(true);
	const generated = useWrittenReminder(document, usesAi);
	const { logReminder } = useDocumentChanges(document.id);
	const { shareSheet } = useServices();
	const { ask, toast } = usePrompts();
	const { money } = useFormat();
	const today = useToday();
	const [editedText, setEditedText] = useState<string | null>(null);
	const text = editedText ?? generated?.text ?? '';
	const lastReminder = document.reminders[0];
	const isLogged = lastReminder?.text === text && calendarDateOf(lastReminder.sharedAt) === today;
	const isEmpty = text.trim() === '';
	useLeaveGuard(editedText !== null && !isEmpty && !isLogged, 'Your reminder has not been shared.');

	const logOnce = async (): Promise<boolean> =>
		isLogged || logReminder({ text, aiWritten: generated?.fallback === null });

	const shareReminder = async (): Promise<void> => {
		const result = await shareSheet.shareText(text);
		const isSent = result === 'unknown' ? await ask(LOG_QUESTION) : result === 'shared';
		if (isSent && (await logOnce())) toast('Reminder logged');
	};

	const copyReminder = async (): Promise<void> => {
		await shareSheet.copyText(text);
		if (await logOnce()) toast('Copied and logged');
	};

	return (
		<Screen
			title='Reminder'
			footer={
				generated && (
					<Wrap>
						<Button
							variant='outline'
							icon='copy-outline'
							label='Copy'
							disabled={isEmpty}
							className='grow'
							onPress={copyReminder}
						/>
						<Button
							icon='share-outline'
							label='Share'
							disabled={isEmpty}
							className='grow-[3]'
							onPress={shareReminder}
						/>
					</Wrap>
				)
			}>
			<Card>
				<Split>
					<View className={cn(YIELDS, 'basis-[11rem]')}>
						<Text look='strong'>{document.customerSnapshot?.name ?? NO_CUSTOMER}</Text>
						<Text look='caption'>{dotted(document.number, dueOrPaidLabel(document, today))}</Text>
					</View>
					<Text look='strong'>{money(document.balanceCents, document.currency)}</Text>
				</Split>
			</Card>
			{generated ? (
				<>
					<Input
						multiline
						tall
						label='Message'
						numberOfLines={12}
						maxLength={LIMITS.longTextChars * 2}
						value={text}
						error={isEmpty ? 'Write a message to share.' : undefined}
						onChangeText={setEditedText}
					/>
					{text === generated.text ? (
						<ReminderSource fallback={generated.fallback} />
					) : (
						<Notice
							icon='pencil'
							title='Edited by you'
							message='Check the amount, number and date.'
							actions={[{ label: 'Undo my edits', onPress: () => setEditedText(null) }]}
						/>
					)}
				</>
			) : (
				<>
					<Waiting label='Writing the reminder…' />
					<Button variant='link' label='Use the template' onPress={() => setUsesAi(false)} />
				</>
			)}
		</Screen>
	);
};
