import { changeDetails } from '@/db/documents/edit';
import { claimRows, countRecords } from '@/db/mirror/files';
import { DAY_MS, syncDevice } from '@/dev/simulate/device';
import { copyDatabase, readSnapshot } from '@/dev/simulate/snapshot';
import { readNewFiles, saveWaiting } from '@/operations/mirror/engine';
import { commitChange, createDevicePair, createDocument, getDocument, syncAll } from '@/test/helpers/storage';

let files, phone, tablet, invoiceId;
beforeEach(async () => {
	({ files, phone, tablet } = await createDevicePair());
	invoiceId = await createDocument(phone);
});

describe.each([
	['not downloaded', 'downloading', () => null],
	['empty', 'damaged', () => ''],
	['truncated', 'damaged', (text) => text.slice(0, -20)],
	['altered', 'damaged', (text) => text.replace('10000', '90000')],
	['from a newer version', 'newer_version', (text) => text.replace('"version":1', '"version":2')],
])('a file that is %s', (_, reason, alterText) => {
	let name, text;
	beforeEach(async () => {
		await syncDevice(phone);
		[[name, text]] = files;
		files.set(name, alterText(text));
	});

	it('is reported and not merged', async () => {
		expect(await readNewFiles(tablet)).toMatchObject({ [reason]: 1 });
		expect((await readSnapshot(tablet.connection)).size).toBe(0);
	});

	it('is left unchanged', async () => {
		await syncDevice(tablet);

		expect([...files]).toEqual([[name, alterText(text)]]);
	});

	it('is merged once it is readable', async () => {
		await syncDevice(tablet);
		files.set(name, text);
		await syncDevice(tablet);

		expect((await getDocument(tablet, invoiceId)).totalCents).toBe(15_000);
	});
});

it('neither reads nor writes a file if nothing is new', async () => {
	await syncAll(phone, tablet);
	const read = jest.spyOn(tablet.folder, 'read');
	await syncDevice(tablet);

	expect(read).not.toHaveBeenCalled();
	expect(files.size).toBe(1);
});

it('keeps changes pending if the write fails', async () => {
	jest.spyOn(phone.folder, 'write').mockRejectedValueOnce(new Error('No space'));

	await expect(saveWaiting(phone)).rejects.toThrow('No space');
	// The invoice, its customer, the invoice counter and the region currency.
	expect(await phone.db.read((tx) => countRecords(tx, null))).toBe(4);
});

it('saves rows again if the app exited before writing their file', async () => {
	await commitChange(phone, claimRows, 'sayso_phone_unwritten.json', 'phone', null);
	await syncAll(phone, tablet);

	expect((await getDocument(tablet, invoiceId)).totalCents).toBe(15_000);
});

it('saves an edit that is made while a file is being written', async () => {
	jest.spyOn(phone.folder, 'write').mockImplementationOnce(async (name, text) => {
		await commitChange(phone, changeDetails, invoiceId, { notes: 'Side door' });
		files.set(name, text);
	});
	await syncAll(phone, tablet);

	expect((await getDocument(tablet, invoiceId)).notes).toBe('Side door');
});

it('keeps the edits of a phone and of its clone with the same writer ID', async () => {
	await syncDevice(phone);
	const clone = { ...tablet, writer: phone.writer };
	await copyDatabase(phone.connection, clone.connection);
	await commitChange(phone, changeDetails, invoiceId, { notes: 'Original' });
	await commitChange(clone, changeDetails, invoiceId, { terms: 'Clone' });
	await syncAll(phone, clone);

	expect(await getDocument(phone, invoiceId)).toMatchObject({ notes: 'Original', terms: 'Clone' });
});

describe('compaction of 16 small files', () => {
	beforeEach(async () => {
		for (let fileCount = 0; fileCount < 16; fileCount++) {
			await createDocument(phone);
			await syncDevice(phone);
		}
	});

	it('keeps the old files beside their replacement for 7 days', async () => {
		phone.clock.time += 6 * DAY_MS;
		await syncDevice(phone);

		expect(files.size).toBe(17);
	});

	it('then leaves one file that restores everything', async () => {
		phone.clock.time += 7 * DAY_MS;
		await syncAll(phone, tablet);

		expect(files.size).toBe(1);
		expect(await readSnapshot(tablet.connection)).toEqual(await readSnapshot(phone.connection));
	});

	it('never deletes the files of another writer', async () => {
		await syncDevice(tablet);
		tablet.clock.time += 30 * DAY_MS;
		await syncDevice(tablet);

		expect(files.size).toBe(17);
	});
});
