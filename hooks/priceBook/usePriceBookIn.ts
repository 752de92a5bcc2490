import { useProfile } from '@/hooks/profile/useProfile';
import { usePriceBook } from './usePriceBook';

/** Returns null if the price book's amounts are not in `currency`, and undefined while it loads. */
export const usePriceBookIn = (currency: string): ReturnType<typeof usePriceBook> | null => {
	const book = usePriceBook();
	return useProfile().currency === currency ? book : null;
};
