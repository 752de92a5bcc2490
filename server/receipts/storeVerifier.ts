import { succeed } from '../failures';
import type { ReceiptVerifier } from '../parts';
import type { StoreSettings } from '../settings';
import { appleVerifier } from './apple';
import { playVerifier } from './play';

/** A JSON header, a payload and a signature. Google's tokens have no stated form. */
const SIGNED_TRANSACTION = /^eyJ[\w-]*\.[\w-]*\.[\w-]*$/;

/** Hands each receipt to the store that it comes from. */
export const storeVerifier = ({ apple, play }: StoreSettings): ReceiptVerifier => {
	const verifyApple = apple && appleVerifier(apple);
	const verifyPlay = play && playVerifier(play);
	return async (receipt) => (SIGNED_TRANSACTION.test(receipt) ? verifyApple : verifyPlay)?.(receipt) ?? succeed(null);
};
