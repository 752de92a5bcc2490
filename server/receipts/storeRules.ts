import { PRO_PRODUCT_IDS } from '@/types/api';

/** Short enough that a draft which waited for a silent store still has time for the model. */
export const STORE_TIMEOUT_MS = 4000;

export const isProProduct = (productId: string | undefined): boolean =>
	Object.values<string | undefined>(PRO_PRODUCT_IDS).includes(productId);
