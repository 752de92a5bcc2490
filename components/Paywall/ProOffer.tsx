import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Icon, Notice, Sheet, Text, Waiting, Wrap } from '@/components/ui';
import { useServices } from '@/hooks/app/useServices';
import { usePurchases } from '@/hooks/plan/usePurchases';
import { useStorePlans } from '@/hooks/plan/useStorePlans';
import type { PaywallReason } from '@/types/plan';
import { PLAN_LIMITS } from '@/utils/plan/limits';
import { PlanOption, renewalTerms } from './PlanOption';

const { freeDrafts, freeDocuments, proDraftsPerMonth } = PLAN_LIMITS;

const REASONS: Record<PaywallReason, [title: string, message: string]> = {
	drafts: [`You have used your ${freeDrafts} free AI drafts`, 'You can still create estimates and invoices manually.'],
	documents: [`Free holds ${freeDocuments} documents`, 'Deleting a document frees a slot. With Pro you keep them all.'],
	logo: ['Put your logo on every PDF', 'A logo is part of Pro.'],
	reminders: ['Let AI write your reminders', 'The template stays free.'],
	upgrade: ['Quote every job by voice', `Free has ${freeDrafts} AI drafts and holds ${freeDocuments} documents.`],
};

const BENEFITS = [
	`${proDraftsPerMonth} AI drafts a month`,
	'Unlimited estimates and invoices',
	'Your logo on PDFs, with no Sayso footer',
	'AI payment reminders',
];

interface ProOfferProps {
	reason: PaywallReason;
	onClose(): void;
}

export const ProOffer = ({ reason, onClose }: ProOfferProps): ReactNode => {
	const { device } = useServices();
	const { data: plans = [], isFetching, refetch } = useStorePlans();
	const { buy, restore } = usePurchases();
	const [period, setPeriod] = useState('year');
	const chosen = plans.find((plan) => plan.period === period) ?? plans[0];
	const [title, message] = REASONS[reason];

	return (
		<Sheet
			title='Sayso Pro'
			onClose={onClose}
			footer={
				chosen && <Button label={chosen.trial ? 'Start free trial' : 'Subscribe'} onPress={() => buy(chosen.id)} />
			}>
			<View className='gap-1'>
				<Text look='figure'>{title}</Text>
				<Text tone='soft'>{message}</Text>
			</View>
			<View className='gap-1.5'>
				{BENEFITS.map((benefit) => (
					<View key={benefit} className='flex-row gap-2'>
						<Icon name='checkmark-circle' tone='success' />
						<Text className='flex-1'>{benefit}</Text>
					</View>
				))}
			</View>
			{chosen ? (
				<>
					<View role='radiogroup' aria-label='Plan' className='gap-2'>
						{plans.map((plan) => (
							<PlanOption key={plan.id} plan={plan} chosen={plan === chosen} onPress={() => setPeriod(plan.period)} />
						))}
					</View>
					<Text look='caption'>{renewalTerms(chosen)}</Text>
				</>
			) : isFetching ? (
				<Waiting label='Getting prices from the store…' />
			) : (
				<Notice
					tone='danger'
					title='The store did not answer'
					message='Check your connection.'
					actions={[{ label: 'Try again', onPress: refetch }]}
				/>
			)}
			<Wrap className='-my-2 justify-center gap-0'>
				<Button variant='link' label='Restore purchases' className='w-full' onPress={restore} />
				<Button
					variant='link'
					role='link'
					label='Privacy Policy'
					onPress={() => device.openLink(device.policyLinks.privacy)}
				/>
				<Button
					variant='link'
					role='link'
					label='Terms of Use'
					onPress={() => device.openLink(device.policyLinks.terms)}
				/>
			</Wrap>
		</Sheet>
	);
};
