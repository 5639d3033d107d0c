import type { ComponentType } from 'react';

import type { Database } from '@/database/Database';
import type { Preferences } from '@/schemas/settings';

import type { AdSlot } from './AdSlot';
import type { AppLifecycle } from './AppLifecycle';
import type { BackButton } from './BackButton';
import type { Billing } from './Billing';
import type { Camera } from './Camera';
import type { ContactSource } from './ContactSource';
import type { CryptoProvider } from './CryptoProvider';
import type { DateTimePickerProps } from './DateTimePickerProps';
import type { DeviceLocale } from './DeviceLocale';
import type { DriveStore } from './DriveStore';
import type { FilePicker } from './FilePicker';
import type { FileSharing } from './FileSharing';
import type { Haptics } from './Haptics';
import type { KeyStore } from './KeyStore';
import type { LinkSource } from './LinkSource';
import type { NotificationScheduler } from './NotificationScheduler';
import type { PhotoPicker } from './PhotoPicker';
import type { ScreenProtection } from './ScreenProtection';
import type { SecureClipboard } from './SecureClipboard';
import type { SystemSettings } from './SystemSettings';
import type { TextRecognizer } from './TextRecognizer';
import type { TextSharing } from './TextSharing';
import type { WidgetHost } from './WidgetHost';

/** Everything that the app needs from the phone or a vendor. The entry point supplies it. */
export interface Adapters {
  openDatabase: () => Database;
  /** Deletes the photos and picked files that an interrupted process left in the cache. */
  deleteTemporaryFiles: () => Promise<void>;
  /** Opens an http or https `url` in the phone's browser. */
  openWebPage: (url: string) => Promise<void>;
  /** Sets the colour scheme of native views, such as the date picker and the iOS keyboard. */
  setNativeAppearance: (appearance: Preferences['appearance']) => void;
  /** Null when no ad vendor is connected. */
  adSlot: AdSlot | null;
  /** Null when no billing vendor is connected. */
  billing: Billing | null;
  appLifecycle: AppLifecycle;
  appVersion: string;
  backButton: BackButton;
  camera: Camera;
  contactSource: ContactSource;
  cryptoProvider: CryptoProvider;
  driveStore: DriveStore;
  filePicker: FilePicker;
  fileSharing: FileSharing;
  haptics: Haptics;
  keyStore: KeyStore;
  linkSource: LinkSource;
  locale: DeviceLocale;
  notificationScheduler: NotificationScheduler;
  photoPicker: PhotoPicker;
  screenProtection: ScreenProtection;
  secureClipboard: SecureClipboard;
  systemSettings: SystemSettings;
  textRecognizer: TextRecognizer;
  textSharing: TextSharing;
  widgetHost: WidgetHost;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
