import { readSnapshot } from '@/dev/simulate/snapshot';
import { syncDevice } from '@/dev/simulate/device';
import { startMirror } from '@/operations/mirror/scheduler';
import { acceptChangedFolder, eraseMirror, setMirrorEnabled, syncMirror } from '@/operations/mirror/sync';
import { mirrorStore, syncStatusStore } from '@/store/mirror';
import { settingsStore } from '@/store/settings';
import { createDevicePair, createDocument, getDocument } from '@/test/helpers/storage';

let files, phone, tablet, runtime;
beforeEach(async () => {
	({ files, phone, tablet } = await createDevicePair());
	const device = { ...phone.device, onForeground: jest.fn(() => jest.fn()) };
	runtime = { db: phone.db, services: { cloudFolder: phone.folder, device } };
	for (const store of [mirrorStore, syncStatusStore, settingsStore]) store.setState(store.getInitialState());
});

const getSyncState = () => syncStatusStore.getState().state;

describe('on a new phone', () => {
	it('leaves onboarding open if iCloud is empty', async () => {
		await createDocument(phone);
		await syncMirror(runtime);

		expect(settingsStore.getState().onboarded).toBe(false);
	});

	it('completes onboarding once data is restored', async () => {
		await createDocument(tablet);
		await syncDevice(tablet);
		await syncMirror(runtime);

		expect(settingsStore.getState().onboarded).toBe(true);
	});

	it('reports progress until every file is downloaded', async () => {
		await createDocument(tablet);
		await syncDevice(tablet);
		const [text] = files.values();
		files.set('sayso_tablet_late.json', null);
		await syncMirror(runtime);
		await syncMirror(runtime);
		expect(syncStatusStore.getState().restoreProgress).toEqual({ done: 1, of: 2 });

		files.set('sayso_tablet_late.json', text);
		await syncMirror(runtime);
		expect(syncStatusStore.getState().restoreProgress).toBeNull();
	});
});

describe('after a first sync', () => {
	let invoiceId;
	beforeEach(async () => {
		settingsStore.setState({ onboarded: true });
		invoiceId = await createDocument(phone);
		await syncMirror(runtime);
	});

	it('advances lastReadAt but not lastSavedAt if there is nothing to save', async () => {
		const before = mirrorStore.getState();
		await syncMirror(runtime);

		expect(before.lastSavedAt).not.toBeNull();
		expect(mirrorStore.getState().lastSavedAt).toBe(before.lastSavedAt);
		expect(mirrorStore.getState().lastReadAt).toBeGreaterThan(before.lastReadAt);
	});

	it('deletes nothing when the user signs out', async () => {
		jest.spyOn(phone.folder, 'isAvailable').mockResolvedValue(false);
		files.clear();
		await syncMirror(runtime);

		expect(getSyncState()).toBe('signed_out');
		expect((await getDocument(phone, invoiceId)).totalCents).toBe(15_000);
	});

	it('reports a failure and recovers on the next sync', async () => {
		jest.spyOn(phone.folder, 'list').mockRejectedValueOnce(new Error('ERR_READ_ERROR'));
		await syncMirror(runtime);
		expect(getSyncState()).toBe('failed');

		await syncMirror(runtime);
		expect(getSyncState()).toBe('connected');
	});

	it('writes nothing while disabled', async () => {
		setMirrorEnabled(runtime, false);
		await createDocument(phone);
		await syncMirror(runtime);

		expect(files.size).toBe(1);
	});

	it('erases the files of every writer and keeps the local data', async () => {
		await createDocument(tablet);
		await syncDevice(tablet);
		await eraseMirror(runtime);
		await syncMirror(runtime);

		expect(files.size).toBe(0);
		expect((await getDocument(phone, invoiceId)).totalCents).toBe(15_000);
	});

	it('saves everything again if enabled after an erase', async () => {
		await eraseMirror(runtime);
		setMirrorEnabled(runtime, true);
		await syncMirror(runtime);
		await syncDevice(tablet);

		expect(await readSnapshot(tablet.connection)).toEqual(await readSnapshot(phone.connection));
	});

	describe('when the folder belongs to another account', () => {
		let otherInvoiceId;
		beforeEach(async () => {
			files.clear();
			otherInvoiceId = await createDocument(tablet);
			await syncDevice(tablet);
			await createDocument(phone);
			await syncMirror(runtime);
		});

		it('pauses without exchanging data', async () => {
			expect(getSyncState()).toBe('folder_changed');
			expect(files.size).toBe(1);
			expect(await getDocument(phone, otherInvoiceId)).toBeNull();
		});

		it('exchanges all data after the user accepts the folder', async () => {
			await acceptChangedFolder(runtime);
			await syncDevice(tablet);

			expect(getSyncState()).toBe('connected');
			expect(await readSnapshot(tablet.connection)).toEqual(await readSnapshot(phone.connection));
		});
	});

	describe('the scheduler', () => {
		let stopMirror;
		beforeEach(async () => {
			jest.useFakeTimers();
			stopMirror = startMirror(runtime);
			await jest.advanceTimersByTimeAsync(0);
		});
		afterEach(() => {
			stopMirror();
			jest.useRealTimers();
		});

		it('saves consecutive edits as one file', async () => {
			await createDocument(phone);
			await createDocument(phone);
			await jest.advanceTimersByTimeAsync(2000);

			expect(files.size).toBe(2);
		});

		it('polls for the changes of other devices', async () => {
			const otherInvoiceId = await createDocument(tablet);
			await syncDevice(tablet);
			await jest.advanceTimersByTimeAsync(30_000);

			expect(await getDocument(phone, otherInvoiceId)).not.toBeNull();
		});

		it('syncs on foreground', async () => {
			const otherInvoiceId = await createDocument(tablet);
			await syncDevice(tablet);
			const [onForeground] = runtime.services.device.onForeground.mock.lastCall;
			await onForeground();

			expect(await getDocument(phone, otherInvoiceId)).not.toBeNull();
		});

		it('leaves no timer after it is stopped', async () => {
			await createDocument(phone);
			stopMirror();

			expect(jest.getTimerCount()).toBe(0);
		});
	});
});
