import { addCustomers } from '@/db/customers';
import { convertToInvoice, startDocument } from '@/db/documents/create';
import { saveLine } from '@/db/documents/lines';
import { recordDeposit, recordPayment } from '@/db/documents/payments';
import { readDocument, requireDocument } from '@/db/documents/read';
import { logReminder, signEstimate, stepEstimate } from '@/db/documents/status';
import { addPriceItems } from '@/db/priceItems';
import { saveLogo, saveProfile } from '@/db/profile';
import { createMemoryFolder } from '@/dev/simulate/cloud';
import { createSimulatedDevice, syncDevice } from '@/dev/simulate/device';
import { fingerprintOf } from '@/utils/documents/fingerprint';
import { aLine, DANA } from './records';

export const LOGO = 'data:image/png;base64,iVBORw0KGgo=';

export const createDevice = (name, files = new Map()) => createSimulatedDevice(name, createMemoryFolder(files));

/** Returns two devices that share the cloud folder `files`. */
export const createDevicePair = async () => {
	const files = new Map();
	return { files, phone: await createDevice('phone', files), tablet: await createDevice('tablet', files) };
};

/** Runs two rounds, so that every device receives every other device's changes. */
export const syncAll = async (...devices) => {
	for (const device of [...devices, ...devices]) await syncDevice(device);
};

/** Runs `change(tx, ...args)` in a transaction and returns its result. Throws if the change is refused. */
export const commitChange = async ({ db }, change, ...args) => {
	const outcome = await db.write((tx) => change(tx, ...args));
	if (!outcome.ok) throw new Error(`${change.name} was refused: ${outcome.reason}`);
	return outcome.value;
};

export const getDocument = ({ db }, id) => db.read((tx) => readDocument(tx, id));

export const buildPayment = (amountCents) => ({ amountCents, date: '2027-01-07', method: 'cash', note: '' });

/** Creates a document with lines of 100.00 and 50.00, and returns its ID. */
export const createDocument = (device, type = 'invoice') =>
	commitChange(device, async (tx) => {
		const job = { type, customer: { ...DANA, id: null }, jobText: '', aiDrafted: false, lines: [] };
		const { id } = await startDocument(tx, 'pro', job);
		await saveLine(tx, id, { lineId: null, line: aLine({ description: 'Labor', unitPriceCents: 10_000 }) });
		await saveLine(tx, id, { lineId: null, line: aLine({ description: 'Valve', unitPriceCents: 5000 }) });
		return id;
	});

export const createAcceptedEstimate = async (device) => {
	const id = await createDocument(device, 'estimate');
	await commitChange(device, stepEstimate, id, 'accept');
	return id;
};

export const updateLine = async (device, documentId, lineIndex, changes) => {
	const line = (await getDocument(device, documentId)).lines[lineIndex];
	await commitChange(device, saveLine, documentId, { lineId: line.id, line: { ...line, ...changes } });
};

/** Adds at least one row to every business table. */
export const seedAllTables = async (device) => {
	await commitChange(device, saveProfile, { name: 'Ridge Plumbing', taxRatePct: 8 });
	await commitChange(device, saveLogo, LOGO);
	await commitChange(device, addCustomers, [{ ...DANA, name: 'Zoë Núñez' }]);
	await commitChange(device, addPriceItems, [
		{ name: 'Labor', kind: 'labor', unit: 'hr', unitPriceCents: 9500, aliases: ['work'] },
	]);

	const estimateId = await createDocument(device, 'estimate');
	const estimate = await commitChange(device, requireDocument, estimateId);
	const fingerprint = fingerprintOf(estimate, estimate.lines);
	await commitChange(device, signEstimate, estimateId, { name: 'Dana Lee', path: 'M0 0L90 40', fingerprint });
	await commitChange(device, recordDeposit, estimateId, buildPayment(2000));

	const invoiceId = await commitChange(device, convertToInvoice, 'pro', estimateId);
	await commitChange(device, recordPayment, invoiceId, buildPayment(3000));
	await commitChange(device, logReminder, invoiceId, { text: 'A reminder about INV-0001', aiWritten: false });
	return { estimateId, invoiceId };
};
