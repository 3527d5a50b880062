const { expo } = require('../app.json');

const { name, slug, version, scheme, orientation, userInterfaceStyle, ios } = expo;

// Native build settings are omitted: this project only runs in a browser or in Expo Go.
module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  ios,
  web: { output: 'single', favicon: require.resolve('../assets/images/icon.png') },
  experiments: { reactCompiler: expo.experiments.reactCompiler },
};
