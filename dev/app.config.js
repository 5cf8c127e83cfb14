const { name, slug, version, orientation, userInterfaceStyle } = require('../app.json').expo;

// Expo Go and the browser ignore the native build settings, so only these are passed on.
module.exports = {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,

  platforms: ['ios', 'android', 'web'],
};
