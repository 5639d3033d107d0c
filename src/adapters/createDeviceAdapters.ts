import type { Adapters } from '@/interfaces/Adapters';

import { appLifecycle } from './appLifecycle';
import { backButton } from './backButton';
import { getDeviceLocale } from './getDeviceLocale';
import { haptics } from './haptics';
import { linkSource } from './linkSource';
import { notificationScheduler } from './notificationScheduler';
import { openDatabase } from './openDatabase';
import { quickCryptoProvider } from './quickCryptoProvider';
import { SystemDateTimePicker } from './SystemDateTimePicker';
import { systemSettings } from './systemSettings';
import { textSharing } from './textSharing';
import { keyStore } from './vault/keyStore';
import { screenProtection } from './vault/screenProtection';

export function createDeviceAdapters(): Adapters {
  return {
    openDatabase,
    appLifecycle,
    backButton,
    cryptoProvider: quickCryptoProvider,
    haptics,
    keyStore,
    linkSource,
    locale: getDeviceLocale(),
    notificationScheduler,
    screenProtection,
    systemSettings,
    textSharing,
    DateTimePicker: SystemDateTimePicker,
  };
}
