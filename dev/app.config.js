const { name, slug, version, orientation, userInterfaceStyle, icon } = require('../app.json').expo;

// Expo Go and the browser ignore the native build settings, so only these are passed on.
module.exports = {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  icon: `../${icon}`,
  platforms: ['ios', 'android', 'web'],
};
