import { standInNotifier, tapNotice } from '@/dev/app/notifier';
import { useDevStore } from '@/dev/app/store';

const notice = (invoiceId, fireAt) => ({ invoiceId, fireAt, title: 'Due', body: '' });

test('asking grants permission, unless it is switched to denied', async () => {
	expect(await standInNotifier.permission()).toBe('undetermined');
	expect(await standInNotifier.askPermission()).toBe('granted');
	useDevStore.setState({ noticePermission: 'denied' });
	expect(await standInNotifier.askPermission()).toBe('denied');
});

test('an invoice has one notice, which can be tapped', async () => {
	await Promise.all([notice('a', 1), notice('b', 2), notice('a', 3)].map(standInNotifier.schedule));
	await standInNotifier.cancel('b');
	expect(await standInNotifier.scheduled()).toEqual([notice('a', 3)]);

	const listener = jest.fn();
	standInNotifier.onTap(listener);
	tapNotice('a');
	expect(listener).toHaveBeenCalledWith('a');
});
