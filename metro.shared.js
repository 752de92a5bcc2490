const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const stylesheet = require.resolve('./global.css');

/** The Metro config of either Expo project: the app at the root, or its development entry in dev/. */
module.exports = (projectRoot) => {
	const config = getDefaultConfig(projectRoot);
	config.watchFolders = [path.dirname(stylesheet)];
	config.resolver.sourceExts.push('sql');
	config.resolver.assetExts.push('wasm');

	// NativeWind reads the app config of the working directory, and the root's asks for the release settings.
	const workingDirectory = process.cwd();
	process.chdir(projectRoot);
	const styled = withNativeWind(config, {
		input: stylesheet,
		configPath: require.resolve('./tailwind.config.ts'),
		// NativeWind's default of 14 would draw everything smaller on a phone than in a browser.
		inlineRem: 16,
		disableTypeScriptGeneration: true,
	});
	process.chdir(workingDirectory);
	return styled;
};
