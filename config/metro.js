const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

// Expo's setting for apps without native tabs. It keeps their 1 MB icon font out of the Android bundle.
process.env.EXPO_ROUTER_DISABLE_NATIVE_TABS_MD = '1';

const REPOSITORY_ROOT = path.resolve(__dirname, '..');

/** `projectRoot` is the repository root for a release, or one of the Expo roots in dev/. */
function createMetroConfig(projectRoot) {
  return withNativeWind(
    { ...getDefaultConfig(projectRoot), watchFolders: [REPOSITORY_ROOT] },
    { input: path.join(REPOSITORY_ROOT, 'global.css'), inlineRem: 16 },
  );
}

module.exports = { createMetroConfig };
