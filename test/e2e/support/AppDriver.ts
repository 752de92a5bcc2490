import { readFile } from 'node:fs/promises';
import { expect, type Locator, type Page } from '@playwright/test';

interface LaunchOptions {
	/** Initial values of the persisted stores. They are written once, so a reload keeps later changes. */
	settings?: object;
	usage?: object;
	dev?: object;
	isPro?: boolean;
	path?: string;
}

interface LineInput {
	kind?: 'labor' | 'material' | 'fee';
	description: string;
	quantity?: string;
	price?: string;
}

const LOCAL_HOSTS = ['localhost', '127.0.0.1'];
const STARTUP_TIMEOUT_MS = 170_000;

/** Drives the app in a browser page through its visible controls. */
export class AppDriver {
	private readonly errors: string[] = [];
	private readonly allowedErrors: RegExp[] = [];

	constructor(readonly page: Page) {
		page.on('console', (message) => message.type() === 'error' && this.errors.push(message.text()));
		page.on('pageerror', (error) => this.errors.push(error.stack ?? error.message));
		page.on('request', (request) => {
			const { protocol, hostname, href } = new URL(request.url());
			if (protocol.startsWith('http') && !LOCAL_HOSTS.includes(hostname)) this.errors.push(`External request: ${href}`);
		});
	}

	allowErrors(pattern: RegExp) {
		this.allowedErrors.push(pattern);
	}

	/** Chromium logs a console error for each failed request. */
	allowFailedRequests() {
		this.allowErrors(/^Failed to load resource/);
	}

	getUnexpectedErrors() {
		return this.errors.filter((error) => !this.allowedErrors.some((pattern) => pattern.test(error)));
	}

	async launch({ settings, usage, dev, isPro, path = '/' }: LaunchOptions = {}) {
		const subscription = isPro ? { subscriptionId: crypto.randomUUID(), expiresAt: Date.now() + 1e10 } : null;
		const stores = { settings: { onboarded: true, ...settings }, usage: { ...usage }, dev: { subscription, ...dev } };
		await this.page.addInitScript((initialStores) => {
			if (window !== window.top) return;
			for (const [name, state] of Object.entries(initialStores)) {
				localStorage[`sayso.${name}`] ??= JSON.stringify({ state, version: 0 });
			}
		}, stores);
		await this.page.goto(path, { timeout: STARTUP_TIMEOUT_MS });
		await this.page.getByRole('heading').first().waitFor();
		if (isPro) await this.page.waitForFunction(() => localStorage['sayso.entitlement']?.includes('"pro"'));
	}

	getButton(name: string | RegExp) {
		return this.page.getByRole('button', { name, exact: true });
	}

	getField(name: string) {
		return this.page.getByRole('textbox', { name, exact: true });
	}

	getGroup(name: string | RegExp) {
		return this.page.getByRole('group', { name, exact: true });
	}

	getHeading(name: string | RegExp) {
		return this.page.getByRole('heading', { name, exact: true });
	}

	/** Matches text on the frontmost screen or sheet only. */
	getText(text: string | RegExp) {
		return this.page.getByText(text).and(this.page.locator(':visible:not([inert] *)'));
	}

	getTotal() {
		return this.page.getByTestId('editor-total').filter({ visible: true });
	}

	async tap(...names: (string | RegExp)[]) {
		for (const name of names) await this.getButton(name).click();
	}

	async fill(values: Record<string, string>) {
		for (const [name, value] of Object.entries(values)) await this.getField(name).fill(value);
	}

	openTab(name: string) {
		return this.page.getByRole('tab', { name, exact: true }).click();
	}

	selectOption(name: string | RegExp) {
		return this.page.getByRole('radio', { name, exact: true }).click();
	}

	pressSwitch(name: string) {
		return this.page.getByRole('switch', { name }).click();
	}

	async selectDate(label: string, date: string) {
		await this.tap(new RegExp(`^${label}: `));
		await this.page.locator('input[type=date]').fill(date);
	}

	async runEditorAction(name: string | RegExp) {
		await this.tap('More actions');
		await this.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
	}

	/** Saves a service call fee of 89.00 and an hourly rate of 95.00. */
	async addStarterPrices() {
		await this.openTab('Price book');
		await this.fill({ 'Service call fee': '89', 'Hourly rate': '95' });
		await this.tap('Save prices');
		await expect(this.getButton(/^Labor/)).toBeVisible();
		await this.openTab('Home');
	}

	async draftWithAi(jobText: string, { needsConsent = true } = {}) {
		await this.tap('New');
		await this.fill({ 'Job description': jobText });
		await this.tap('Draft with AI');
		if (needsConsent) await this.tap('Agree and send');
	}

	async addLine({ kind = 'labor', description, quantity = '1', price = '' }: LineInput) {
		await this.tap(`Add ${kind}`);
		await this.fill({ Description: description, Quantity: quantity, 'Unit price': price });
		await this.saveSheet();
	}

	async saveSheet(buttonName: string | RegExp = /^Save/) {
		await this.tap(buttonName);
		await expect(this.page.getByRole('dialog')).toHaveCount(0);
	}

	/** Creates a document from Home and stays in its editor. */
	async createDocument(
		type: 'Estimate' | 'Invoice',
		lines: LineInput[] = [{ description: 'Repair', price: '100' }],
		customerName = '',
	) {
		await this.tap('New');
		await this.selectOption(type);
		await this.fill({ 'Customer name': customerName });
		await this.tap('Create manually');
		for (const line of lines) await this.addLine(line);
	}

	async addSampleData(label = '100 documents') {
		await this.openTab('Settings');
		await this.tap('Sample data', label);
		await expect(this.page.getByText('Sample data added')).toBeVisible({ timeout: STARTUP_TIMEOUT_MS });
		await this.tap('Close');
		await this.openTab('Home');
	}

	async downloadFile(trigger: Locator) {
		const [download] = await Promise.all([this.page.waitForEvent('download', { timeout: 60_000 }), trigger.click()]);
		return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
	}

	async uploadFile(trigger: Locator, file: { name: string; mimeType: string; buffer: Buffer }) {
		const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), trigger.click()]);
		await chooser.setFiles(file);
	}

	/** Opens the preview from the editor and shares the PDF. */
	async exportPdf() {
		await this.runEditorAction('Export PDF');
		return this.downloadFile(this.getButton(/^(Share PDF|Approve and share)$/));
	}

	getDevState(): Promise<any> {
		return this.page.evaluate('JSON.parse(JSON.stringify(saysoDev.useDevStore.getState()))');
	}

	setDevState(state: object) {
		return this.page.evaluate(`void saysoDev.useDevStore.setState(${JSON.stringify(state)})`);
	}

	/** Returns the page's local date, shifted by `dayOffset`, as YYYY-MM-DD. */
	getLocalDate(dayOffset = 0) {
		return this.page.evaluate((offset) => {
			const date = new Date();
			date.setDate(date.getDate() + offset);
			return date.toLocaleDateString('sv');
		}, dayOffset);
	}
}
