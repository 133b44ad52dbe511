module.exports = {
  ...require('../expo-config'),
  platforms: ['web'],
  web: { bundler: 'metro', lang: 'en-GB' },
};
