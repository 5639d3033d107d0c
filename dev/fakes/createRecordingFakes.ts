import type { Adapters } from '@/interfaces/Adapters';
import { createStore, type StoreApi } from 'zustand/vanilla';

interface LatestCalls {
  haptic?: 'impact' | 'success' | 'error';
  isScreenProtected?: boolean;
  openedSettings?: 'app' | 'security' | 'exactAlarm';
  openedUrl?: string;
  nativeAppearance?: string;
  sharedText?: string;
  copiedText?: string;
  /** Null after the secret was cleared. */
  copiedSecret?: { text: string; timeoutMs: number } | null;
  hasDeletedTemporaryFiles?: boolean;
}

export interface RecordingFakes extends Pick<
  Adapters,
  | 'deleteTemporaryFiles'
  | 'haptics'
  | 'openWebPage'
  | 'screenProtection'
  | 'secureClipboard'
  | 'setNativeAppearance'
  | 'systemSettings'
  | 'textSharing'
> {
  latestCalls: StoreApi<LatestCalls>;
}

/** Fakes of the adapters that return nothing. Each records its latest call. */
export function createRecordingFakes(): RecordingFakes {
  const latestCalls = createStore<LatestCalls>(() => ({}));
  return {
    latestCalls,
    deleteTemporaryFiles: async () => latestCalls.setState({ hasDeletedTemporaryFiles: true }),
    openWebPage: async (openedUrl) => latestCalls.setState({ openedUrl }),
    setNativeAppearance: (nativeAppearance) => latestCalls.setState({ nativeAppearance }),
    haptics: {
      playImpact: () => latestCalls.setState({ haptic: 'impact' }),
      playNotification: (haptic) => latestCalls.setState({ haptic }),
    },
    screenProtection: {
      setProtectionEnabled: async (isScreenProtected) =>
        latestCalls.setState({ isScreenProtected }),
    },
    secureClipboard: {
      writeSecret: async (text, timeoutMs) =>
        latestCalls.setState({ copiedSecret: { text, timeoutMs } }),
      clearSecret: async () => latestCalls.setState({ copiedSecret: null }),
    },
    systemSettings: {
      openAppSettings: async () => latestCalls.setState({ openedSettings: 'app' }),
      openSecuritySettings: async () => latestCalls.setState({ openedSettings: 'security' }),
      openExactAlarmSettings: async () => latestCalls.setState({ openedSettings: 'exactAlarm' }),
    },
    textSharing: {
      shareText: async (sharedText) => latestCalls.setState({ sharedText }),
      copyText: async (copiedText) => latestCalls.setState({ copiedText }),
    },
  };
}
