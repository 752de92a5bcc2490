import { type Finding, report } from './expo';
import { type Bundle, IOS_BUDGET_BYTES, measureBundle } from './measureBundle';

const NEVER_SHIPPED = /^(dev|test|__tests__|server)\/|node_modules\/(msw|@mswjs|sayso-dev)\//;

const megabytes = (bytes: number) => `${(bytes / 1e6).toFixed(2)} MB`;

const heaviest = ({ modules }: Bundle) => {
	const lengths = new Map<string, number>();
	for (const { file, sourceLength } of modules) {
		const owner = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(file)?.[1] ?? 'Sayso';
		lengths.set(owner, (lengths.get(owner) ?? 0) + sourceLength);
	}
	const ranked = [...lengths].sort(([, a], [, b]) => b - a).slice(0, 12);
	return ranked.map(([owner, length]) => `  ${megabytes(length)}  ${owner}`).join('\n');
};

const checkModules = (name: string, { modules }: Bundle): Finding[] => {
	const files = modules.map(({ file }) => file);
	return [
		// Also shows that the paths have the form that the next check expects.
		[
			`${name} has the real services`,
			['index.tsx', 'platform/billing/index.ts'].filter((file) => !files.includes(file)),
		],
		[
			`${name} has no dev, test or server code in ${files.length} modules`,
			files.filter((file) => NEVER_SHIPPED.test(file)),
		],
	];
};

const checkBundles = async () => {
	const ios = await measureBundle('ios');
	const android = await measureBundle('android');
	console.log(`iOS: ${megabytes(ios.bytecodeBytes)} of bytecode and ${megabytes(ios.assetBytes)} of assets.`);
	console.log(`Its largest parts, by source:\n${heaviest(ios)}`);
	report([
		...checkModules('iOS', ios),
		...checkModules('Android', android),
		[`iOS is under ${megabytes(IOS_BUDGET_BYTES)}`, ios.bytes < IOS_BUDGET_BYTES ? [] : [megabytes(ios.bytes)]],
	]);
};

checkBundles();
