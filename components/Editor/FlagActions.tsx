import { useMemo, type ReactNode } from 'react';
import { Button, Wrap } from '@/components/ui';
import { useDocumentChanges } from '@/hooks/documents/useDocumentChanges';
import { usePriceBookIn } from '@/hooks/priceBook/usePriceBookIn';
import { useProfile } from '@/hooks/profile/useProfile';
import { useFormat } from '@/hooks/ui/useFormat';
import type { LineFields, LineItem } from '@/types/document';
import { applyPriceItem, editedLine } from '@/utils/documents/lines';
import { nearestItems } from '@/utils/drafting';
import { dotted } from '@/utils/wording';

const MAX_NEAREST_ITEMS = 3;

interface FlagActionsProps {
	line: LineItem;
	currency: string;
}

interface Resolution {
	label: string;
	resolvedLine: LineFields;
}

/** One-tap resolutions for a flagged line. Each offered price comes from the job text or the price book. */
export const FlagActions = ({ line, currency }: FlagActionsProps): ReactNode => {
	const { saveLine } = useDocumentChanges(line.documentId);
	const { taxableKinds } = useProfile();
	const format = useFormat();
	const book = usePriceBookIn(currency);
	const needsPrice = line.unitPriceCents === null;
	const nearest = useMemo(
		() => (book && needsPrice ? nearestItems(line.description, book.all, MAX_NEAREST_ITEMS) : []),
		[book, needsPrice, line.description],
	);

	const spokenPrices = line.priceChoicesCents.map((unitPriceCents) => ({
		label: `Use ${format.money(unitPriceCents, currency)}`,
		resolvedLine: editedLine(line, { ...line, unitPriceCents }),
	}));
	const bookPrices = nearest.map((item) => ({
		label: `Use ${dotted(item.name, format.rate(item, currency))}`,
		resolvedLine: {
			...applyPriceItem(line, item),
			taxable: item.kind === line.kind ? line.taxable : taxableKinds[item.kind],
		},
	}));
	const resolutions: Resolution[] = needsPrice
		? [...spokenPrices, ...bookPrices]
		: [{ label: 'Confirm', resolvedLine: editedLine(line, line) }];
	if (resolutions.length === 0) return null;

	return (
		<Wrap className='mx-1 gap-y-0 border-t border-rule'>
			{resolutions.map(({ label, resolvedLine }, index) => (
				<Button
					key={index}
					variant='link'
					label={label}
					onPress={() => saveLine({ lineId: line.id, line: resolvedLine })}
				/>
			))}
		</Wrap>
	);
};
