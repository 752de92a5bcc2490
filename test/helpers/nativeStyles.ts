import { execFileSync } from 'node:child_process';
import { Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

let compiledCss: string | undefined;

const compileCss = () =>
	execFileSync(
		process.execPath,
		[require.resolve('tailwindcss/lib/cli'), '--input', 'global.css', '--no-autoprefixer'],
		{
			env: { ...process.env, NATIVEWIND_OS: Platform.OS },
			encoding: 'utf8',
			stdio: 'pipe',
		},
	);

/** Compiles the app's stylesheet for the platform under test, so that class names resolve to native styles. */
export const loadNativeStyles = () => {
	compiledCss ??= compileCss();
	setupAllComponents();
	registerCSS(compiledCss, { inlineRem: 16, ignorePropertyWarningRegex: ['^--tw-'] });
};
