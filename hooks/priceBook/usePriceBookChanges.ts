import { addPriceItems, changePriceItem, removePriceItem } from '@/db/priceItems';
import { useChange, type Saving } from '@/hooks/app/useChange';

interface PriceBookChanges {
	add: Saving<typeof addPriceItems>;
	change: Saving<typeof changePriceItem>;
	remove: Saving<typeof removePriceItem>;
}

export const usePriceBookChanges = (): PriceBookChanges => ({
	add: useChange(addPriceItems),
	change: useChange(changePriceItem),
	remove: useChange(removePriceItem),
});
