import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';

const ACTIVITY_NAME = '.WidgetConfigurationActivity';

/** Completes the activity that react-native-android-widget declares. */
export default function withWidgetConfigurationActivity(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    const activity = application.activity?.find(({ $ }) => $['android:name'] === ACTIVITY_NAME);
    if (!activity) {
      throw new Error(`${ACTIVITY_NAME} is missing: list this plugin before the widget plugin`);
    }
    Object.assign(activity.$, {
      // Left mounted in the background, its React root would take the app's back action and toasts.
      'android:noHistory': 'true',
      'android:excludeFromRecents': 'true',
      // Applying the Appearance setting changes uiMode, which would recreate the activity.
      'android:configChanges': 'uiMode',
      // The library derives a widget's size from the current orientation.
      'android:screenOrientation': 'portrait',
      'android:windowSoftInputMode': 'adjustResize',
    });
    return manifestConfig;
  });
}
