import type { ReactNode } from 'react';
import { cn, LIST_ROW, SPLIT, TapCard, Text, YIELDS } from '@/components/ui';
import { useFormat } from '@/hooks/ui/useFormat';
import type { PriceItem } from '@/types/priceItem';
import { KIND_LABELS } from '@/utils/documents/labels';
import { dotted } from '@/utils/wording';

interface PriceRowProps {
	item: PriceItem;
	currency: string;
	onEdit(item: PriceItem): void;
}

export const PriceRow = ({ item, currency, onEdit }: PriceRowProps): ReactNode => {
	const { rate } = useFormat();
	return (
		<TapCard className={cn(LIST_ROW, SPLIT)} onPress={() => onEdit(item)}>
			<Text look='strong' className={YIELDS}>
				{item.name}
			</Text>
			<Text look='strong'>{rate(item, currency)}</Text>
			<Text look='caption' className='w-full'>
				{dotted(KIND_LABELS[item.kind], item.aliases.join(', '))}
			</Text>
		</TapCard>
	);
};
