import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button, Choices, Section, Text, Toggle, Wrap } from '@/components/ui';
import { dropTestSubscription, grantTestSubscription, lapseTestSubscription } from '@/dev/app/billing';
import { useDevStore } from '@/dev/app/store';
import { usageStore } from '@/store/usage';
import { PLAN_LIMITS } from '@/utils/plan/limits';

const PURCHASE_OPTIONS = { succeeds: 'Succeeds', cancelled: 'Cancelled', pending: 'Pending', failed: 'Fails' };
const DRAFT_COUNT_OPTIONS = Object.fromEntries(
	Array.from({ length: PLAN_LIMITS.freeDrafts + 1 }, (_, count) => [count, String(count)]),
);

export const PlansPanel = (): ReactNode => {
	const state = useDevStore();
	const usage = useStore(usageStore);

	return (
		<>
			<Wrap>
				<Button variant='outline' label='Grant Pro' className='grow' onPress={grantTestSubscription} />
				<Button variant='outline' label='Expire Pro' className='grow' onPress={lapseTestSubscription} />
				<Button variant='outline' label='Remove receipt' className='grow' onPress={dropTestSubscription} />
			</Wrap>
			<View>
				<Toggle
					label='Eligible for the trial'
					value={state.trialEligible}
					onChange={(trialEligible) => useDevStore.setState({ trialEligible })}
				/>
				<Toggle
					label='Store is down'
					value={state.storeDown}
					onChange={(storeDown) => useDevStore.setState({ storeDown })}
				/>
			</View>
			<Section title='Next purchase'>
				<Choices
					variant='chips'
					label='Next purchase'
					options={PURCHASE_OPTIONS}
					value={state.nextPurchase}
					onChange={(nextPurchase) => useDevStore.setState({ nextPurchase })}
				/>
			</Section>
			<Section title='Free drafts used'>
				<Choices
					label='Free drafts used'
					options={DRAFT_COUNT_OPTIONS}
					value={String(usage.lifetimeDrafts)}
					onChange={(count) => usageStore.setState({ lifetimeDrafts: Number(count) })}
				/>
				<Text look='caption'>
					The real backend keeps its own count. Pro drafts used this month: {usage.monthDrafts}.
				</Text>
			</Section>
		</>
	);
};
