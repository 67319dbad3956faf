import type { ExpoConfig } from 'expo/config';

const APP_ID = process.env.APP_ID ?? 'org.youthministry.app';
const sentryProject = { organization: process.env.SENTRY_ORG, project: process.env.SENTRY_PROJECT };

// Expo reads this file alone, so it cannot import the theme's header colour.
const NAVY = '#1A1A2E';

const sentryUpload: ExpoConfig['plugins'] =
  sentryProject.organization && sentryProject.project ? [['@sentry/react-native/expo', sentryProject]] : [];

const config: ExpoConfig = {
  name: 'Youth Ministry',
  slug: 'youth-ministry-db',
  version: '1.1.0',
  scheme: 'youthministry',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: NAVY },
    // WRITE_EXTERNAL_STORAGE stays: up to Android 9 the camera is refused without it.
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
    ],
  },
  web: { output: 'single', favicon: './assets/icon.png', themeColor: NAVY },
  experiments: { baseUrl: '/app' },
  extra: { serverUrl: process.env.SERVER_URL, sentryDsn: process.env.SENTRY_DSN },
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
    ['expo-notifications', { icon: './assets/mark.png', color: NAVY }],
    'expo-localization',
    '@react-native-community/datetimepicker',
    ...sentryUpload,
  ],
};

export default config;
