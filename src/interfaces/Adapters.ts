import type { ComponentType } from 'react';

import type { Database } from '@/database/Database';

import type { AppLifecycle } from './AppLifecycle';
import type { BackButton } from './BackButton';
import type { CryptoProvider } from './CryptoProvider';
import type { DateTimePickerProps } from './DateTimePickerProps';
import type { DeviceLocale } from './DeviceLocale';
import type { Haptics } from './Haptics';
import type { KeyStore } from './KeyStore';
import type { LinkSource } from './LinkSource';
import type { NotificationScheduler } from './NotificationScheduler';
import type { ScreenProtection } from './ScreenProtection';
import type { SystemSettings } from './SystemSettings';
import type { TextSharing } from './TextSharing';

/** Everything that the app needs from the phone or a vendor. The entry point supplies it. */
export interface Adapters {
  openDatabase: () => Database;
  appLifecycle: AppLifecycle;
  backButton: BackButton;
  cryptoProvider: CryptoProvider;
  haptics: Haptics;
  keyStore: KeyStore;
  linkSource: LinkSource;
  locale: DeviceLocale;
  notificationScheduler: NotificationScheduler;
  screenProtection: ScreenProtection;
  systemSettings: SystemSettings;
  textSharing: TextSharing;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
