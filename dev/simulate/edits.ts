import { addCustomers, changeCustomer, readCustomer, removeCustomer } from '@/db/customers';
import { convertToInvoice, startDocument } from '@/db/documents/create';
import { changeDetails, renumberDocument } from '@/db/documents/edit';
import { removeLine, saveLine } from '@/db/documents/lines';
import { markPaid, recordDeposit, recordPayment, removePayment } from '@/db/documents/payments';
import { requireDocument } from '@/db/documents/read';
import { removeDocument } from '@/db/documents/remove';
import { logReminder, setVoided, signEstimate, stepEstimate } from '@/db/documents/status';
import { readConflicts, removeTwinInvoice } from '@/db/mirror/conflicts';
import { bringBackDocument, discardStranded, readStranded } from '@/db/mirror/stranded';
import { addPriceItems, changePriceItem, removePriceItem } from '@/db/priceItems';
import { saveProfile } from '@/db/profile';
import { Refusal, type Tx } from '@/db/transaction';
import { NO_CONTACT } from '@/types/customer';
import type { DocumentType, LineFields, PaymentFields } from '@/types/document';
import type { TableKey } from '@/types/mirror';
import { fingerprintOf } from '@/utils/documents/fingerprint';
import { BLANK_LINE } from '@/utils/documents/lines';
import type { Random } from './random';
import { selectRows, type Snapshot } from './snapshot';

interface EditContext {
	tx: Tx;
	random: Random;
	/** The device's rows before the edit. */
	snapshot: Snapshot;
	/** A positive integer that no other edit of the history has, so each written value identifies its edit. */
	serial: number;
}

/** An edit that has no target, or that the app's rules refuse, throws `Refusal`. */
export type Edit = (context: EditContext) => Promise<unknown>;

const requireTarget = <Target>(target: Target | null | undefined): Target => {
	if (!target) throw new Refusal('missing');
	return target;
};

const pickId = ({ random, snapshot }: EditContext, table: TableKey, type?: DocumentType): string =>
	requireTarget(random.pickItem(selectRows(snapshot, table).filter((row) => !type || row.type === type))).id;

const buildPrice = ({ random, serial }: EditContext): Partial<LineFields> =>
	random.nextBoolean(0.05)
		? { unitPriceCents: null, priceSource: 'none', sourceText: `unknown ${serial}`, flagged: true }
		: { unitPriceCents: 10_000 + serial, priceSource: 'spoken', sourceText: `said ${serial}`, flagged: false };

const buildLine = (context: EditContext): LineFields => ({
	...BLANK_LINE,
	...buildPrice(context),
	description: `Line ${context.serial}`,
	taxable: true,
});

const buildPayment = ({ tx, serial }: EditContext): PaymentFields => ({
	amountCents: serial,
	date: tx.today,
	method: 'cash',
	note: '',
});

const createDocument = async (context: EditContext, type: DocumentType): Promise<string> => {
	const job = { type, customer: null, jobText: '', aiDrafted: false, lines: [buildLine(context)] };
	return (await startDocument(context.tx, 'pro', job)).id;
};

const updateLine = async (context: EditContext, changes: Partial<LineFields>): Promise<void> => {
	const document = await requireDocument(context.tx, pickId(context, 'documents'));
	const line = requireTarget(context.random.pickItem(document.lines));
	await saveLine(context.tx, document.id, { lineId: line.id, line: { ...line, ...changes } });
};

export const EDITS = {
	startInvoice: (context) => createDocument(context, 'invoice'),
	startEstimate: (context) => createDocument(context, 'estimate'),
	createAcceptedEstimate: async (context) =>
		stepEstimate(context.tx, await createDocument(context, 'estimate'), 'accept'),
	deleteDocument: (context) => removeDocument(context.tx, pickId(context, 'documents')),
	setNotes: (context) => changeDetails(context.tx, pickId(context, 'documents'), { notes: `Notes ${context.serial}` }),
	setDiscount: (context) =>
		changeDetails(context.tx, pickId(context, 'documents'), {
			discountType: context.random.nextBoolean(0.5) ? 'pct' : 'amount',
			discountValue: context.serial,
		}),

	addLine: (context) => saveLine(context.tx, pickId(context, 'documents'), { lineId: null, line: buildLine(context) }),
	setLineDescription: (context) => updateLine(context, { description: `Line ${context.serial}` }),
	setLinePrice: (context) => updateLine(context, buildPrice(context)),
	deleteLine: (context) => {
		const lineId = pickId(context, 'lines');
		return removeLine(context.tx, String(context.snapshot.get(lineId)?.documentId), lineId);
	},

	signEstimate: async (context) => {
		const estimate = await requireDocument(context.tx, pickId(context, 'documents', 'estimate'));
		const fingerprint = fingerprintOf(estimate, estimate.lines);
		await signEstimate(context.tx, estimate.id, { name: 'Dana Lee', path: 'M0 0L9 9', fingerprint });
	},
	convertEstimate: (context) => convertToInvoice(context.tx, 'pro', pickId(context, 'documents', 'estimate')),
	voidInvoice: (context) =>
		setVoided(context.tx, pickId(context, 'documents', 'invoice'), context.random.nextBoolean(0.5)),
	logReminder: (context) =>
		logReminder(context.tx, pickId(context, 'documents', 'invoice'), { text: 'Reminder', aiWritten: false }),

	recordDeposit: (context) =>
		recordDeposit(context.tx, pickId(context, 'documents', 'estimate'), buildPayment(context)),
	recordPayment: (context) => recordPayment(context.tx, pickId(context, 'documents', 'invoice'), buildPayment(context)),
	markPaid: (context) => markPaid(context.tx, pickId(context, 'documents', 'invoice'), buildPayment(context)),
	deletePayment: (context) => removePayment(context.tx, pickId(context, 'payments')),

	addCustomer: ({ tx, serial }) => addCustomers(tx, [{ ...NO_CONTACT, name: `Customer ${serial}` }]),
	renameCustomer: async (context) => {
		const customer = requireTarget(await readCustomer(context.tx, pickId(context, 'customers')));
		await changeCustomer(context.tx, customer.id, { ...customer, name: `Customer ${context.serial}` });
	},
	removeCustomer: (context) => removeCustomer(context.tx, pickId(context, 'customers')),
	addPriceItem: ({ tx, serial }) =>
		addPriceItems(tx, [{ name: 'Labor', kind: 'labor', unit: 'hr', unitPriceCents: serial, aliases: ['work'] }]),
	setItemPrice: (context) =>
		changePriceItem(context.tx, pickId(context, 'priceItems'), { unitPriceCents: context.serial }),
	deletePriceItem: (context) => removePriceItem(context.tx, pickId(context, 'priceItems')),
	renameBusiness: ({ tx, serial }) => saveProfile(tx, { name: `Business ${serial}` }),

	resolveDuplicate: async ({ tx, random }) => {
		const conflict = requireTarget(random.pickItem((await readConflicts(tx)).clashes));
		const [changed, retained] = random.shuffleItems(conflict.documents);
		if (conflict.kind === 'number') await renumberDocument(tx, requireTarget(changed).id);
		else await removeTwinInvoice(tx, requireTarget(changed).id, requireTarget(retained).id);
	},
	resolveOrphanedPayment: async ({ tx, random }) => {
		const orphan = requireTarget(random.pickItem(await readStranded(tx)));
		if (random.nextBoolean(0.7)) await bringBackDocument(tx, orphan.document.id);
		else await discardStranded(tx, orphan);
	},
} satisfies Record<string, Edit>;

export type EditName = keyof typeof EDITS;

/** The edits that move or orphan payments. Half of the histories use only these, to make such races frequent. */
export const PAYMENT_EDIT_NAMES: EditName[] = [
	'createAcceptedEstimate',
	'convertEstimate',
	'deleteDocument',
	'voidInvoice',
	'recordDeposit',
	'recordPayment',
	'deletePayment',
	'resolveDuplicate',
	'resolveOrphanedPayment',
];
