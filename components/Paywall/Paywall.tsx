import { useEffect, useState, type ReactNode } from 'react';
import { Button, Sheet, Text } from '@/components/ui';
import { usePlan } from '@/hooks/plan/usePlan';
import type { Pending } from '@/hooks/ui/useOpenPrompts';
import type { PaywallReason } from '@/types/plan';
import { PLAN_LIMITS } from '@/utils/plan/limits';
import { ProOffer } from './ProOffer';

export const Paywall = ({ about: reason, answer }: Pending<PaywallReason>): ReactNode => {
	const hasPro = usePlan().tier === 'pro';
	const [hadPro] = useState(hasPro);
	const close = (): void => answer(false);

	// However Pro arrives, by a purchase, a restore or an approval, the user goes on with what they were doing.
	useEffect(() => {
		if (hasPro && !hadPro) answer(true);
	}, [hasPro, hadPro, answer]);

	if (!hadPro) return <ProOffer reason={reason} onClose={close} />;
	return (
		<Sheet title='Sayso Pro' onClose={close} footer={<Button label='OK' onPress={close} />}>
			<Text look='figure'>You have used this month’s {PLAN_LIMITS.proDraftsPerMonth} AI drafts</Text>
			<Text tone='soft'>
				More arrive on the first of the month. Until then you can create estimates and invoices manually.
			</Text>
		</Sheet>
	);
};
