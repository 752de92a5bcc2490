import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn, Icon, Split, TapCard, Text } from '@/components/ui';
import type { StorePlan } from '@/types/plan';
import { counted, dotted } from '@/utils/wording';

export const renewalTerms = ({ trial, price, period }: StorePlan): string =>
	`${trial ? `Free for ${counted(trial.count, trial.unit)}, then ` : ''}${price} a ${period}, charged to your store account. ` +
	'It renews automatically unless you cancel in the store’s subscription settings at least 24 hours before.';

interface PlanOptionProps {
	plan: StorePlan;
	chosen: boolean;
	onPress(): void;
}

/** The billed amount is the largest thing on it, as the stores require. */
export const PlanOption = ({
	plan: { title, price, period, trial, note },
	chosen,
	onPress,
}: PlanOptionProps): ReactNode => (
	<TapCard
		role='radio'
		aria-checked={chosen}
		className={cn('flex-row items-center gap-3 border-2 py-2', chosen ? 'border-link' : 'border-card')}
		onPress={onPress}>
		<Icon name={chosen ? 'radio-button-on' : 'radio-button-off'} size={22} tone={chosen ? 'link' : 'soft'} />
		<View className='flex-1'>
			<Split>
				<Text look='strong'>{title}</Text>
				<Text look='title'>
					{price} <Text look='caption'>a {period}</Text>
				</Text>
			</Split>
			{!!(trial ?? note) && (
				<Text look='caption'>{dotted(trial && `${trial.count}-${trial.unit} free trial`, note)}</Text>
			)}
		</View>
	</TapCard>
);
