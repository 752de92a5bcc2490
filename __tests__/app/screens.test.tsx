import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { BackHandler, PixelRatio, Text } from 'react-native';
import { getWarnings } from 'react-native-css-interop/test';
import { Shell } from '@/components/Shell/Shell';
import { openInNode } from '@/dev/nodeSqlite';
import { settingsStore } from '@/store/settings';
import { loadNativeStyles } from '@/test/helpers/nativeStyles';
import { createTestServices, resetAppState } from '@/test/helpers/services';
import { createDocument } from '@/test/helpers/storage';

const WAIT = { timeout: 30_000 };

let services;
let documentIds;
let consoleSpies;

const renderApp = (initialUrl) =>
	renderRouter('./app', { initialUrl, wrapper: ({ children }) => <Shell services={services}>{children}</Shell> });

/** React Native rejects a string outside `Text`, which the test renderer and the browser accept. */
const getStringsOutsideText = () =>
	screen.root
		.findAll(({ type }) => typeof type === 'string' && type !== 'Text')
		.flatMap((view) => view.children.filter((child) => typeof child === 'string'));

const findText = (text) => screen.findByText(text, {}, WAIT);

const pressButton = async (name) => {
	const button = await screen.findByRole('button', { name }, WAIT);
	await act(async () => fireEvent.press(button));
};

beforeEach(async () => {
	loadNativeStyles();
	// React Native's Jest preset reports a font scale of 2.
	jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(1);
	consoleSpies = ['log', 'warn', 'error'].map((method) => jest.spyOn(console, method));
	await resetAppState();
	settingsStore.setState({ onboarded: true });
	({ services } = createTestServices({
		useRecorder: () => ({ start: async () => 'denied', stop: async () => undefined }),
		views: { PagePreview: ({ label }) => <Text>{label}</Text> },
		printer: { toPdf: async (html, paper, name) => ({ name, paper }) },
		shareSheet: { shareFile: jest.fn() },
	}));
	const device = { db: await openInNode(services.device, await services.openSqlite()) };
	documentIds = { estimate: await createDocument(device, 'estimate'), invoice: await createDocument(device) };
});

// NativeWind reports unsupported styles and component remounts through these two channels.
afterEach(() => {
	const messages = consoleSpies.flatMap((spy) => spy.mock.calls);
	consoleSpies.forEach((spy) => spy.mockRestore());
	expect(messages).toEqual([]);
	expect([...getWarnings()]).toEqual([]);
});

test.each([
	['light', '#663C1A'],
	['dark', '#F3EDE2'],
])('the %s theme resolves to native styles', async (appearance, color) => {
	settingsStore.setState({ appearance });
	renderApp('/document/new');
	expect(await findText('New job')).toHaveStyle({ color, fontFamily: 'Inter_700Bold', fontSize: 18, lineHeight: 24 });
});

test.each([
	['/', /EST-0001/],
	['/price-book', 'Start with two prices'],
	['/customers', 'Add customer'],
	['/income', 'Not due yet (1)'],
	['/settings', '3 of 3 free AI drafts left'],
	['/capture', 'New job'],
	['/capture?into=:estimate', 'Add lines'],
	['/import?kind=prices', 'Choose a CSV file'],
	['/privacy', 'Your records stay with you'],
	['/profile/business', /head every estimate/],
	['/profile/defaults', 'Taxable by default'],
	['/profile/payment', /QR code/],
	['/document/new', 'Draft with AI'],
	['/document/:estimate', 'Mark Sent'],
	['/document/:estimate/sign', 'Accept and sign'],
	['/document/:invoice/preview', 'Preview of INV-0001'],
	['/document/:invoice/reminder', 'This is the template'],
	['/document/unknown', 'It has been deleted.'],
])('%s renders', async (path, expectedText) => {
	renderApp(path.replace(/:(\w+)/, (_, type) => documentIds[type]));
	expect(await findText(expectedText)).toBeOnTheScreen();
	expect(getStringsOutsideText()).toEqual([]);
});

test('the first launch shows onboarding', async () => {
	settingsStore.setState({ onboarded: false });
	renderApp('/');
	expect(await findText('Welcome to Sayso')).toBeOnTheScreen();
});

test('editing a price updates the total', async () => {
	renderApp(`/document/${documentIds.estimate}`);
	await pressButton(/^Valve/);
	fireEvent.changeText(screen.getByLabelText('Unit price'), '75');
	await pressButton('Save · $75.00');
	expect(await findText('Total $175.00')).toBeOnTheScreen();
});

describe('a new job', () => {
	const describeJob = async () => {
		renderApp('/document/new');
		const field = await screen.findByLabelText('Job description', {}, WAIT);
		await act(async () => fireEvent.changeText(field, 'replace the valve'));
	};

	test('becomes the editor of the saved document', async () => {
		await describeJob();
		await pressButton('Create manually');

		expect(await findText('EST-0002')).toBeVisible();
		expect(screen.queryByText('New job')).toBeNull();
	});

	test('takes the path of the saved document', async () => {
		await describeJob();
		await pressButton('Create manually');
		await findText('EST-0002');

		const [[id]] = await (await services.openSqlite()).query("select id from documents where number = 'EST-0002'", []);
		expect(screen).toHavePathname(`/document/${id}`);
	});
});

test('a search filters the list', async () => {
	renderApp('/');
	await pressButton('Search');
	fireEvent.changeText(screen.getByLabelText('Customer, number or line'), 'no such job');

	expect(await findText('No matching estimates')).toBeOnTheScreen();
});

test('closing the search before its rows have loaded leaves the list unfiltered', async () => {
	renderApp('/');
	await pressButton('Search');
	fireEvent.changeText(screen.getByLabelText('Customer, number or line'), 'no such job');
	fireEvent.press(screen.getByRole('button', { name: 'Close search' }));
	await act(() => jest.advanceTimersByTimeAsync(1000));

	expect(screen.getByText(/EST-0001 · /)).toBeOnTheScreen();
});

test('the hardware back button closes a sheet and stays on the screen', async () => {
	const addListener = jest.spyOn(BackHandler, 'addEventListener');
	renderApp(`/document/${documentIds.estimate}`);
	await pressButton('More actions');
	const [, handleBackPress] = addListener.mock.lastCall;
	await act(async () => handleBackPress());

	expect(screen.queryByText('Duplicate')).toBeNull();
	expect(screen.getByText('Mark Sent')).toBeOnTheScreen();
});

test('sharing hands the printed file to the share sheet', async () => {
	renderApp(`/document/${documentIds.invoice}/preview`);
	await pressButton('Share PDF');
	await waitFor(
		() =>
			expect(services.shareSheet.shareFile).toHaveBeenCalledWith({
				name: 'Invoice INV-0001 Dana Lee.pdf',
				paper: 'letter',
			}),
		WAIT,
	);
});

test('a failed save says so and keeps the typed text', async () => {
	renderApp(`/document/${documentIds.estimate}`);
	await pressButton(/^Valve/);
	await (await services.openSqlite()).exec('PRAGMA query_only = ON');
	fireEvent.changeText(screen.getByLabelText('Description'), 'Brass valve');
	await pressButton(/^Save/);

	expect(await findText('That was not saved')).toBeOnTheScreen();
	await pressButton('OK');
	expect(screen.getByLabelText('Description')).toHaveDisplayValue('Brass valve');
});

test('a failed price edit is rolled back on screen', async () => {
	renderApp(`/document/${documentIds.estimate}`);
	await pressButton(/^Valve/);
	await (await services.openSqlite()).exec('PRAGMA query_only = ON');
	fireEvent.changeText(screen.getByLabelText('Unit price'), '75');
	for (const name of [/^Save/, 'OK', 'Close', 'Discard']) await pressButton(name);

	expect(await findText('Total $150.00')).toBeOnTheScreen();
});

test('a database from a newer version shows the update screen', async () => {
	await (await services.openSqlite()).exec('PRAGMA user_version = 999');
	renderApp('/');
	expect(await findText('Update Sayso to go on')).toBeOnTheScreen();
});

test('a screen that crashes offers to try again', async () => {
	const consoleError = jest.spyOn(console, 'error').mockImplementation();
	services.SettingsExtra = () => {
		throw new Error('Render failure');
	};
	renderApp('/settings');
	expect(await findText('This screen ran into a problem')).toBeOnTheScreen();

	services.SettingsExtra = undefined;
	await pressButton('Go to Home');
	expect(await findText(/EST-0001 · /)).toBeOnTheScreen();
	consoleError.mockRestore();
});
