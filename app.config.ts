import type { ExpoConfig } from 'expo/config';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

const APPLICATION_ID = 'app.tuckbox';
const BRAND_BLACK = '#000000';
const BRAND_GREEN = '#00DC5A';
const BRAND_GREEN_ON_WHITE = '#007A33';
const FACE_ID_PERMISSION_TEXT = 'Tuckbox uses Face ID to unlock your vault.';
const CAMERA_PERMISSION_TEXT =
  'Tuckbox uses the camera to read a card, a statement or a book page. The photo is not kept.';

// Android's minimum. It bounds how long the birthdays widget is a day behind after midnight.
const WIDGET_UPDATE_PERIOD_MS = 30 * 60 * 1000;
const WIDGET_RESIZE_OPTIONS = {
  minWidth: '150dp',
  minHeight: '110dp',
  resizeMode: 'horizontal|vertical',
} as const;

const WIDGET_OPTIONS: WithAndroidWidgetsParams = {
  fonts: [
    './node_modules/@expo-google-fonts/outfit/400Regular/Outfit_400Regular.ttf',
    './node_modules/@expo-google-fonts/outfit/500Medium/Outfit_500Medium.ttf',
    './node_modules/@expo-google-fonts/outfit/600SemiBold/Outfit_600SemiBold.ttf',
    './node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf',
  ],
  widgets: [
    {
      ...WIDGET_RESIZE_OPTIONS,
      name: 'ChecklistWidget',
      label: 'List',
      description: 'See what’s left on a list and check items off.',
      previewImage: './assets/images/widget-preview-list.png',
      targetCellWidth: 4,
      targetCellHeight: 4,
      widgetFeatures: 'reconfigurable',
    },
    {
      ...WIDGET_RESIZE_OPTIONS,
      name: 'BirthdaysWidget',
      label: 'Upcoming birthdays',
      description: 'Count down to the next five birthdays.',
      previewImage: './assets/images/widget-preview-birthdays.png',
      targetCellWidth: 4,
      targetCellHeight: 3,
      updatePeriodMillis: WIDGET_UPDATE_PERIOD_MS,
    },
  ],
};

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
    // Native files are modified in reverse plugin order, so these see the libraries' changes.
    ['./plugins/withAccentColor', { light: BRAND_GREEN_ON_WHITE, dark: BRAND_GREEN }],
    './plugins/withoutPushEntitlement',
    './plugins/withWidgetConfigurationActivity',
    'expo-background-task',
    'expo-sqlite',
    'react-native-quick-crypto',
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
    // The generated exp+tuckbox scheme would also be registered by release builds.
    ['expo-dev-client', { addGeneratedScheme: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_PERMISSION_TEXT,
        photosPermission: 'Tuckbox reads the text in a photo you choose. It keeps no copy.',
        microphonePermission: false,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: FACE_ID_PERMISSION_TEXT }],
    // All text is English, so the layout is not mirrored for right-to-left locales.
    ['expo-localization', { supportsRTL: false }],
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: BRAND_GREEN }],
    ['expo-secure-store', { faceIDPermission: FACE_ID_PERMISSION_TEXT }],
    [
      'expo-splash-screen',
      { image: './assets/images/splash.png', imageWidth: 200, backgroundColor: BRAND_BLACK },
    ],
    ['react-native-android-widget', WIDGET_OPTIONS],
  ],
};

export default config;
