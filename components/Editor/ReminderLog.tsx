import type { ReactNode } from 'react';
import { Section, TapCard, Text } from '@/components/ui';
import { usePrompts } from '@/hooks/ui/usePrompts';
import type { Reminder } from '@/types/document';
import { calendarDateOf, shortDate } from '@/utils/dates';
import { dotted } from '@/utils/wording';

interface ReminderLogProps {
	reminders: Reminder[];
}

export const ReminderLog = ({ reminders }: ReminderLogProps): ReactNode => {
	const { ask } = usePrompts();
	if (reminders.length === 0) return null;

	return (
		<Section title='Reminders'>
			{reminders.map(({ id, text, aiWritten, sharedAt }) => {
				const title = dotted(shortDate(calendarDateOf(sharedAt)), aiWritten ? 'Written by AI' : 'Template');
				return (
					<TapCard key={id} onPress={() => ask({ title, message: text })}>
						<Text look='strong'>{title}</Text>
						<Text look='caption' numberOfLines={2}>
							{text.replace(/\s+/g, ' ')}
						</Text>
					</TapCard>
				);
			})}
		</Section>
	);
};
