import type { ExpoConfig } from 'expo/config';

const { APP_ID = 'org.youthministry.app', SERVER_URL, SENTRY_DSN, SENTRY_ORG, SENTRY_PROJECT } = process.env;

// Expo reads this file alone, so it cannot import the theme's header colour.
const NAVY = '#1A1A2E';

const sentryUpload: ExpoConfig['plugins'] =
  SENTRY_ORG && SENTRY_PROJECT
    ? [['@sentry/react-native/expo', { organization: SENTRY_ORG, project: SENTRY_PROJECT }]]
    : [];

const config: ExpoConfig = {
  name: 'Youth Ministry',
  slug: 'youth-ministry-db',
  version: '1.0.0',
  scheme: 'youthministry',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: NAVY },
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { output: 'single', favicon: './assets/icon.png', themeColor: NAVY },
  experiments: { baseUrl: '/app' },
  extra: { serverUrl: SERVER_URL, sentryDsn: SENTRY_DSN },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: NAVY }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'The camera takes a photo for a student’s record.',
        photosPermission: 'Choose a photo for a student’s record.',
        microphonePermission: false,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: 'Face ID unlocks your ministry’s records.' }],
    ['expo-secure-store', { configureAndroidBackup: false }],
    ['expo-notifications', { color: NAVY }],
    'expo-localization',
    '@react-native-community/datetimepicker',
    ...sentryUpload,
  ],
};

export default config;
