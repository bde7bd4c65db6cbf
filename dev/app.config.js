const { version } = require('../package.json');

// The root configuration is for native builds. This project only bundles JavaScript for them.
module.exports = {
  name: 'Roundwell',
  slug: 'roundwell',
  version,
  scheme: 'app.roundwell.mobile',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  plugins: [['expo-router', { sitemap: false }]],
  web: { output: 'single' },
};
