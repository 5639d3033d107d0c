import { Linking } from 'react-native';

import type { Adapters } from '@/interfaces/Adapters';

import { appLifecycle } from './appLifecycle';
import { backButton } from './backButton';
import { fileSharing } from './backup/fileSharing';
import { contactSource } from './birthdays/contactSource';
import { deleteTemporaryFiles } from './deleteTemporaryFiles';
import { filePicker } from './filePicker';
import { getAppVersion } from './getAppVersion';
import { getDeviceLocale } from './getDeviceLocale';
import { haptics } from './haptics';
import { linkSource } from './linkSource';
import { notificationScheduler } from './notificationScheduler';
import { openDatabase } from './openDatabase';
import { quickCryptoProvider } from './quickCryptoProvider';
import { camera } from './scan/camera';
import { photoPicker } from './scan/photoPicker';
import { textRecognizer } from './scan/textRecognizer';
import { setNativeAppearance } from './setNativeAppearance';
import { SystemDateTimePicker } from './SystemDateTimePicker';
import { systemSettings } from './systemSettings';
import { textSharing } from './textSharing';
import { keyStore } from './vault/keyStore';
import { screenProtection } from './vault/screenProtection';
import { secureClipboard } from './vault/secureClipboard';
import { widgetHost } from './widgetHost';

/** The entry point adds the vendors' adapters. */
export function createDeviceAdapters(): Omit<Adapters, 'adSlot' | 'billing' | 'driveStore'> {
  return {
    openDatabase,
    deleteTemporaryFiles,
    openWebPage: (url) => Linking.openURL(url),
    setNativeAppearance,
    appLifecycle,
    appVersion: getAppVersion(),
    backButton,
    camera,
    contactSource,
    cryptoProvider: quickCryptoProvider,
    filePicker,
    fileSharing,
    haptics,
    keyStore,
    linkSource,
    locale: getDeviceLocale(),
    notificationScheduler,
    photoPicker,
    screenProtection,
    secureClipboard,
    systemSettings,
    textRecognizer,
    textSharing,
    widgetHost,
    DateTimePicker: SystemDateTimePicker,
  };
}
