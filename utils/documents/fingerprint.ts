import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { DocumentFacts, LineFields } from '@/types/document';

/**
 * Stands for all that a customer agrees to by signing. Signatures store it, so a change to what goes in here
 * would take every stored signature off its estimate.
 */
export const fingerprintOf = (estimate: DocumentFacts, lines: readonly LineFields[]): string => {
	const customer = estimate.customerSnapshot;
	const agreed = [
		[estimate.number, estimate.issueDate, estimate.validUntil, estimate.currency],
		customer && [customer.name, customer.phone, customer.email, customer.address],
		lines.map((line) => [line.kind, line.description, line.qty, line.unit, line.unitPriceCents, line.taxable]),
		[estimate.discountType, estimate.discountValue, estimate.taxRatePct, estimate.depositType, estimate.depositValue],
		[estimate.terms, estimate.notes, estimate.jobAddress],
	];
	return bytesToHex(sha256(utf8ToBytes(JSON.stringify(agreed))));
};

/** Returns the first of `signatures` that was given for the estimate's current content. */
export const findMatchingSignature = <Signed extends { fingerprint: string }>(
	estimate: DocumentFacts & { lines: readonly LineFields[] },
	signatures: readonly Signed[],
): Signed | null => {
	if (signatures.length === 0) return null;
	const currentFingerprint = fingerprintOf(estimate, estimate.lines);
	return signatures.find(({ fingerprint }) => fingerprint === currentFingerprint) ?? null;
};
