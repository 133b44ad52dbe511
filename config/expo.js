const { dark, fills } = require('../domain/colors.json');
const { version } = require('../package.json');

const APP_ID = 'uk.co.hotpass.app';
const PICKER_COLOR = { light: fills.brandFill };

/** Returns the Expo config that the release and dev apps share. `assetDirectory` is relative to the Expo root. */
function createExpoConfig({ assetDirectory, extra, googleMapsApiKey }) {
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
    ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
    android: {
      package: APP_ID,
      adaptiveIcon: { foregroundImage: `${assetDirectory}/logo-mark.png`, backgroundColor: fills.brandFill },
      allowBackup: false,
      // Dependencies declare these. WRITE_EXTERNAL_STORAGE stays: the camera needs it on Android 9 and earlier.
      blockedPermissions: [
        'android.permission.ACCESS_WIFI_STATE',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.RECEIVE_BOOT_COMPLETED',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: [
      'expo-router',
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
          motionUsagePermission: false,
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
