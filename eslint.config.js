const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

/** A folder imports only from those after it. */
const layers = 'platform app components hooks context operations store db services templates utils types'.split(' ');

const forbid = (targets, sources, message) => ({
	target: targets.map((path) => `./${path}`),
	from: sources.map((path) => `./${path}`),
	message,
});

const zones = [
	...layers
		.slice(1)
		.map((layer, index) => forbid([layer], layers.slice(0, index + 1), 'Import only from the folders below.')),
	forbid(['app', 'components'], ['operations', 'store', 'db'], 'Screens reach these through hooks.'),
	forbid(['App.tsx'], ['platform'], 'Only the entries import the real services.'),
	forbid(['server'], layers.slice(0, -2), 'The server shares only utils/ and types/ with the app.'),
	forbid([...layers, 'App.tsx', 'index.tsx'], ['server'], 'The app reaches the server over HTTP.'),
	forbid([...layers, 'server', 'App.tsx', 'index.tsx'], ['dev', 'test', '__tests__'], 'This would ship.'),
];

module.exports = defineConfig([
	{ ignores: ['**/dist/', '**/.expo/', 'drizzle/', 'dev/.data/', 'test-results/', '**/expo-env.d.ts'] },
	expo,
	{
		settings: { 'import/resolver': { typescript: true } },
		rules: {
			'import/no-restricted-paths': ['error', { zones }],
			'import/no-cycle': ['error', { ignoreExternal: true }],
		},
	},
	{
		files: ['**/*.{ts,tsx}'],
		ignores: ['__tests__/**', 'test/**'],
		rules: {
			'@typescript-eslint/explicit-module-boundary-types': 'error',
			'@typescript-eslint/no-explicit-any': 'error',
			'@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
		},
	},
	{
		files: layers.map((layer) => `${layer}/**/*.{ts,tsx}`),
		ignores: ['platform/**', 'components/ui/**'],
		rules: {
			'no-console': 'error',
			'no-restricted-properties': ['error', { object: 'Platform', message: 'Only in platform/ and components/ui/.' }],
		},
	},
	{
		files: ['{utils,types,templates}/**/*.ts'],
		rules: {
			'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo', 'expo-*', 'node:*'] }],
		},
	},
]);
