import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { WithDocument } from '@/components/Documents/WithDocument';
import { Reminder } from '@/components/Reminder/Reminder';

export default function ReminderRoute(): ReactNode {
	return <WithDocument id={useLocalSearchParams<{ id: string }>().id} action='remind' screen={Reminder} />;
}
