import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.tuckbox';
const BRAND_BLACK = '#000000';
const BRAND_GREEN = '#00DC5A';
const FACE_ID_PERMISSION_TEXT = 'Tuckbox uses Face ID to unlock your vault.';
const CAMERA_PERMISSION_TEXT =
  'Tuckbox uses the camera to read a card, a statement or a book page. The photo is not kept.';

const config: ExpoConfig = {
  name: 'Tuckbox',
  slug: 'tuckbox',
  scheme: 'tuckbox',
  version: '1.0.0',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: BRAND_BLACK,
  icon: './assets/images/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      backgroundColor: BRAND_BLACK,
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_CONTACTS',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    'expo-background-task',
    'expo-localization',
    'expo-sqlite',
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PERMISSION_TEXT,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-contacts',
      { contactsPermission: 'Tuckbox reads names and birthdays so you can import them.' },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_PERMISSION_TEXT,
        photosPermission: 'Tuckbox reads the text in a photo you choose. It keeps no copy.',
        microphonePermission: false,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: FACE_ID_PERMISSION_TEXT }],
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: BRAND_GREEN }],
    ['expo-secure-store', { faceIDPermission: FACE_ID_PERMISSION_TEXT }],
    [
      'expo-splash-screen',
      { image: './assets/images/splash.png', imageWidth: 200, backgroundColor: BRAND_BLACK },
    ],
  ],
};

export default config;
