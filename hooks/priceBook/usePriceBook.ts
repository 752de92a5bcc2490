import { useLive } from '@/hooks/app/useLive';
import { priceBookQuery } from '@/operations/queries';
import type { BookItem } from '@/types/api';
import type { PriceItem } from '@/types/priceItem';
import type { Directory } from '@/utils/search';

export const usePriceBook = (): Directory<PriceItem & BookItem> | undefined => useLive(priceBookQuery);
