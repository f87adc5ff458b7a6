import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const identifier = 'app.doghealthjournal';
const plum = '#653873';

// A development build loads its code from Metro, so it alone may use the network.
const network = process.env.DEVELOPMENT_BUILD === '1' ? [] : ['INTERNET'];

export default {
  name: 'Dog Health Journal',
  slug: 'dog-health-journal',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: identifier,
    // Sharing a photo offers Save Image, which ends an app that gives no reason for it.
    infoPlist: {
      NSPhotoLibraryAddUsageDescription: 'Save a photo that you share to your library.',
    },
  },
  android: {
    package: identifier,
    allowBackup: false,
    // Without it, Android 12 and later may deliver a dose's reminder late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    adaptiveIcon: {
      foregroundImage: './assets/paw.png',
      monochromeImage: './assets/paw.png',
      backgroundColor: plum,
    },
    blockedPermissions: [
      ...network,
      'CAMERA',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
    ]
      .map((name) => `android.permission.${name}`)
      .concat('com.google.android.c2dm.permission.RECEIVE'),
  },
  experiments: { reactCompiler: true },
  web: { favicon: './assets/icon.png' },
  plugins: [
    // The app is in English, which a right-to-left locale would otherwise mirror.
    ['expo-localization', { supportsRTL: false }],
    ['expo-splash-screen', { image: './assets/paw.png', imageWidth: 200, backgroundColor: plum }],
    [
      'expo-notifications',
      { icon: './assets/notification.png', color: plum, enableRemoteNotifications: false },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose a photo of your dog or its papers. It stays on this phone.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
  ],
} satisfies ExpoConfig;
