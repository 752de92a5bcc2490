import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, MenuRow, Point, Section } from '@/components/ui';
import { useServices } from '@/hooks/app/useServices';
import { usePlan } from '@/hooks/plan/usePlan';
import { usePurchases } from '@/hooks/plan/usePurchases';
import { usePrompts } from '@/hooks/ui/usePrompts';
import { calendarDateOf, shortDate } from '@/utils/dates';
import { dotted } from '@/utils/wording';

export const PlanSection = (): ReactNode => {
	const { billing } = useServices();
	const { tier, entitlement, draftsText } = usePlan();
	const { restore } = usePurchases();
	const { offerPro } = usePrompts();
	const isPro = tier === 'pro';
	const expiry =
		isPro && entitlement?.expiresAt && `renews or ends ${shortDate(calendarDateOf(new Date(entitlement.expiresAt)))}`;

	return (
		<Section title='Plan'>
			<Card className='pb-1'>
				<Point icon={isPro ? 'star' : 'star-outline'} title={isPro ? 'Sayso Pro' : 'Free'}>
					{dotted(draftsText, expiry)}
				</Point>
				<View className='mt-3 border-t border-rule pt-1'>
					{isPro ? (
						<MenuRow leadsOn icon='card-outline' label='Manage subscription' onPress={() => billing.manage()} />
					) : (
						<MenuRow leadsOn icon='sparkles-outline' label='Upgrade to Pro' onPress={() => offerPro('upgrade')} />
					)}
					<MenuRow icon='refresh-outline' label='Restore purchases' onPress={restore} />
				</View>
			</Card>
		</Section>
	);
};
