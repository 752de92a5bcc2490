import type { Page } from '@playwright/test';

/** Lists visible text that is clipped or outside the viewport horizontally, and touch targets under 44 points. */
export const findLayoutFaults = (page: Page) =>
	page.evaluate(() => {
		const faults: string[] = [];
		const elements = [...document.querySelectorAll<HTMLElement>('#root *')].filter(
			(element) => element.checkVisibility() && !element.closest('[inert], [aria-hidden=true]'),
		);
		for (const element of elements) {
			const { left, right, width, height } = element.getBoundingClientRect();
			const name = element.ariaLabel ?? element.textContent?.slice(0, 40);
			if (element.matches('div[dir=auto], h1')) {
				if (left < -1 || right > window.innerWidth + 1) faults.push(`outside the viewport: ${name}`);
				if (element.scrollWidth > element.clientWidth + 1) faults.push(`clipped: ${name}`);
			}
			const isTarget = element.matches('[role=button], [role=tab], [role=radio], [role=switch]');
			if (isTarget && Math.min(width, height) < 44) faults.push(`small target: ${name}`);
		}
		return faults;
	});
