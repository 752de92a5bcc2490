import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createCanvas, loadImage } from '@napi-rs/canvas';

const ASSETS = path.join(__dirname, '../assets');
const NAVY = '#0D3B66';
const PAPER = '#F3EDE2';

/** `share` is the mark's height as a part of the picture's. Android crops its icon and splash to a circle. */
const PICTURES = [
	{ name: 'icon', size: 1024, share: 0.66, ink: PAPER, ground: NAVY },
	{ name: 'favicon', size: 48, share: 0.8, ink: PAPER, ground: NAVY },
	{ name: 'adaptive-icon', size: 1024, share: 0.44, ink: PAPER },
	{ name: 'notification-icon', size: 96, share: 0.88, ink: '#FFFFFF' },
	{ name: 'splash', size: 512, share: 0.9, ink: NAVY },
	{ name: 'splash-dark', size: 512, share: 0.9, ink: PAPER },
];

/** The bubble's tail weighs little, so the mark looks centered when it sits this much lower. */
const DROP = 0.04;

const drawIcons = async () => {
	const mark = await loadImage(await readFile(path.join(ASSETS, 'mark.svg')));
	for (const { name, size, share, ink, ground } of PICTURES) {
		const canvas = createCanvas(size, size);
		const pen = canvas.getContext('2d');
		const paint = (where: 'source-in' | 'destination-over', color: string) => {
			pen.globalCompositeOperation = where;
			pen.fillStyle = color;
			pen.fillRect(0, 0, size, size);
		};
		const side = size * share;
		pen.imageSmoothingQuality = 'medium';
		pen.drawImage(mark, (size - side) / 2, (size - side) / 2 + side * DROP, side, side);
		paint('source-in', ink);
		if (ground) paint('destination-over', ground);
		await writeFile(path.join(ASSETS, `${name}.png`), await canvas.encode('png'));
	}
};

drawIcons();
