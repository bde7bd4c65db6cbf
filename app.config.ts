import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withGradleProperties } from 'expo/config-plugins';

const APP_ID = 'app.roundwell.mobile';
const ACCENT_COLOR = '#52409A';
const LIGHT_BACKGROUND_COLOR = '#FFF9F5';
const DARK_BACKGROUND_COLOR = '#17141D';

const config: ExpoConfig = {
  name: 'Roundwell',
  slug: 'roundwell',
  version: '0.1.0',
  scheme: APP_ID,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    // Android issues a push token only with this file. Without it, the app polls.
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: ACCENT_COLOR },
    // Two must stay: expo-screen-capture needs DETECT_SCREEN_CAPTURE at startup on Android 14, and
    // expo-image-picker needs WRITE_EXTERNAL_STORAGE to open the camera before Android 10.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-dev-client', { addGeneratedScheme: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: LIGHT_BACKGROUND_COLOR,
        dark: { backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT_COLOR }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Roundwell uses the camera to show a prepared dose to your colleague.',
        photosPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'react-native-ble-plx',
      {
        neverForLocation: true,
        bluetoothAlwaysPermission: 'Roundwell uses Bluetooth to read results from an INR meter.',
      },
    ],
  ],
};

// Android's default of 6 MB would let a large team's cache leave no room for queued writes.
export default withGradleProperties(config, (gradleConfig) => ({
  ...gradleConfig,
  modResults: AndroidConfig.BuildProperties.updateAndroidBuildProperty(
    gradleConfig.modResults,
    'AsyncStorage_db_size_in_MB',
    '256',
  ),
}));
