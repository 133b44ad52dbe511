const { dark, fills } = require('../domain/colors.json');
const { version } = require('../package.json');

const APP_ID = 'uk.co.hotpass.app';
const PICKER_COLOR = { light: fills.brandFill };

/** Returns the Expo config that the release and dev apps share. `assetDirectory` is relative to the Expo root. */
function createExpoConfig({
  assetDirectory,
  extra,
  buildNumber = '1',
  googleMapsApiKey,
  googleServicesFile,
}) {
  return {
    name: 'Hotpass',
    slug: 'hotpass',
    scheme: 'hotpass',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: fills.brandFill,
    icon: `${assetDirectory}/icon.png`,
    ios: { bundleIdentifier: APP_ID, buildNumber, config: { usesNonExemptEncryption: false } },
    android: {
      package: APP_ID,
      versionCode: Number(buildNumber),
      googleServicesFile,
      adaptiveIcon: { foregroundImage: `${assetDirectory}/logo-mark.png`, backgroundColor: fills.brandFill },
      allowBackup: false,
      // Dependencies declare these unused permissions. WRITE_EXTERNAL_STORAGE stays: the camera needs it on Android 9 and earlier.
      blockedPermissions: [
        'android.permission.ACCESS_WIFI_STATE',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.RECEIVE_BOOT_COMPLETED',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: [
      'expo-router',
      // An app built with the iOS 27 SDK does not launch without the scene lifecycle.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      [
        '@react-native-community/datetimepicker',
        {
          android: {
            datePicker: { colorAccent: PICKER_COLOR },
            timePicker: { headerBackground: PICKER_COLOR, numbersSelectorColor: PICKER_COLOR },
          },
        },
      ],
      ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
      [
        'expo-notifications',
        { icon: `${assetDirectory}/logo-mark.png`, color: fills.brandFill, defaultChannel: 'default' },
      ],
      [
        'expo-splash-screen',
        {
          image: `${assetDirectory}/logo-mark.png`,
          imageWidth: 200,
          backgroundColor: fills.brandFill,
          dark: { backgroundColor: dark.background },
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'Hotpass uses your location when you clock in or out, and to place your venue on the map.',
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          // expo-location links Core Motion, and App Store Connect rejects an upload without its purpose string.
          motionUsagePermission:
            'Hotpass does not record your motion. Its location library includes this feature, and the app never turns it on.',
        },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission: 'Hotpass uses your camera to photograph a document for verification.',
          photosPermission: 'Hotpass uses the photo you choose as a document for verification.',
          microphonePermission: false,
        },
      ],
    ],
    extra,
  };
}

module.exports = { createExpoConfig };
