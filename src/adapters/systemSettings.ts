import { Linking, Platform } from 'react-native';

import type { SystemSettings } from '@/interfaces/SystemSettings';

const ANDROID_12_API_LEVEL = 31;

const hasExactAlarmSetting = Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL;

export const systemSettings: SystemSettings = {
  openAppSettings: () => Linking.openSettings(),
  // iOS has no public link to its passcode page.
  openSecuritySettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.SECURITY_SETTINGS')
      : Linking.openSettings(),
  openExactAlarmSettings: hasExactAlarmSetting
    ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
    : null,
};
