import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runExpo } from './expo';

export const IOS_BUDGET_BYTES = 9_000_000;

export interface Bundle {
	/** Hermes bytecode plus assets. */
	bytes: number;
	bytecodeBytes: number;
	assetBytes: number;
	/** Paths from the project's root, each with the length of its source. */
	modules: { file: string; sourceLength: number }[];
}

interface Metadata {
	bundle: string;
	assets: { path: string }[];
}

/** Exports the production app for one platform, and reads what it holds. Run no other Metro in the checkout meanwhile. */
export const measureBundle = async (platform: 'ios' | 'android'): Promise<Bundle> => {
	const output = await mkdtemp(path.join(tmpdir(), 'sayso-bundle-'));
	const readJson = async (file: string) => JSON.parse(await readFile(path.join(output, file), 'utf8'));
	const sizeOf = async (file: string) => (await stat(path.join(output, file))).size;
	try {
		await runExpo(['export', '--platform', platform, '--source-maps', '--output-dir', output]);
		const { bundle, assets }: Metadata = (await readJson('metadata.json')).fileMetadata[platform];
		const map: { sources: string[]; sourcesContent: (string | null)[] } = await readJson(`${bundle}.map`);

		const bytecodeBytes = await sizeOf(bundle);
		const assetSizes = await Promise.all([...new Set(assets.map((asset) => asset.path))].map(sizeOf));
		const assetBytes = assetSizes.reduce((sum, size) => sum + size, 0);
		const modules = map.sources.map((source, index) => ({
			file: source.replace(/^\//, ''),
			sourceLength: map.sourcesContent[index]?.length ?? 0,
		}));
		return { bytes: bytecodeBytes + assetBytes, bytecodeBytes, assetBytes, modules };
	} finally {
		await rm(output, { recursive: true, force: true });
	}
};
