import type { Page } from '@playwright/test';

/** Lists text that is clipped or outside the viewport, wrapped amounts, and targets that are small or out of reach. */
export const findLayoutFaults = (page: Page) =>
	page.evaluate(() => {
		const faults: string[] = [];
		const elements = [...document.querySelectorAll<HTMLElement>('#root *')].filter(
			(element) => element.checkVisibility() && !element.closest('[inert], [aria-hidden=true]'),
		);
		const isInScrollView = (element: HTMLElement | null): boolean =>
			element !== null && (getComputedStyle(element).overflowY === 'auto' || isInScrollView(element.parentElement));

		for (const element of elements) {
			const { left, right, bottom, width, height } = element.getBoundingClientRect();
			const name = element.ariaLabel ?? element.textContent?.slice(0, 40);
			if (element.matches('div[dir=auto], h1')) {
				if (left < -1 || right > window.innerWidth + 1) faults.push(`outside the viewport: ${name}`);
				if (element.scrollWidth > element.clientWidth + 1) faults.push(`clipped: ${name}`);
				const isAmount = /^\$[\d,.]+$/.test(element.textContent ?? '');
				const lineCount = Math.round(height / parseFloat(getComputedStyle(element).lineHeight));
				if (isAmount && lineCount > 1) faults.push(`wrapped amount: ${name}`);
			}
			const isTarget = element.matches('[role=button], [role=tab], [role=radio], [role=switch]');
			if (isTarget && Math.min(width, height) < 44) faults.push(`small target: ${name}`);
			if (isTarget && bottom > window.innerHeight + 1 && !isInScrollView(element)) faults.push(`out of reach: ${name}`);
		}
		return faults;
	});
