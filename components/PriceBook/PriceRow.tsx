import { createContext, type ReactNode } from 'react';
import { RowCard, SPLIT, Text, YIELDS } from '@/components/ui';
import { useFormat } from '@/hooks/ui/useFormat';
import { useRequiredContext } from '@/hooks/ui/useRequiredContext';
import type { PriceItem } from '@/types/priceItem';
import { KIND_LABELS } from '@/utils/documents/labels';
import { dotted } from '@/utils/wording';

const RowContext = createContext<PriceItem | null>(null);

const ItemName = (): string => useRequiredContext(RowContext).name;

const ItemRate = ({ currency }: { currency: string }): string =>
	useFormat().rate(useRequiredContext(RowContext), currency);

const KindAndAliases = (): string => {
	const { kind, aliases } = useRequiredContext(RowContext);
	return dotted(KIND_LABELS[kind], aliases.join(', '));
};

interface PriceRowProps {
	item: PriceItem;
	currency: string;
	onEdit(item: PriceItem): void;
}

export const PriceRow = ({ item, currency, onEdit }: PriceRowProps): ReactNode => (
	<RowCard item={item} context={RowContext} className={SPLIT} onPress={onEdit}>
		<>
			<Text look='strong' className={YIELDS}>
				<ItemName />
			</Text>
			<Text look='strong'>
				<ItemRate currency={currency} />
			</Text>
			<Text look='caption' className='w-full'>
				<KindAndAliases />
			</Text>
		</>
	</RowCard>
);
