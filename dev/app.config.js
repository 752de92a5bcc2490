const { name, slug, scheme, orientation, userInterfaceStyle, experiments } = require('../app.json').expo;
const { version } = require('../package.json');

module.exports = {
	name,
	slug,
	scheme,
	version,
	orientation,
	userInterfaceStyle,
	experiments,
	web: { favicon: '../assets/favicon.png' },
	extra: { policyLinks: { privacy: 'https://example.com/privacy', terms: 'https://example.com/terms' } },
};
