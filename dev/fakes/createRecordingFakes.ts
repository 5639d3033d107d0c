import type { Adapters } from '@/interfaces/Adapters';
import { createStore, type StoreApi } from 'zustand/vanilla';

interface LatestCalls {
  haptic?: 'impact' | 'success' | 'error';
  isScreenProtected?: boolean;
  openedSettings?: 'app' | 'security' | 'exactAlarm';
  sharedText?: string;
  copiedText?: string;
}

export interface RecordingFakes extends Pick<
  Adapters,
  'haptics' | 'screenProtection' | 'systemSettings' | 'textSharing'
> {
  latestCalls: StoreApi<LatestCalls>;
}

/** Fakes of the adapters that return nothing. Each records its latest call. */
export function createRecordingFakes(): RecordingFakes {
  const latestCalls = createStore<LatestCalls>(() => ({}));
  return {
    latestCalls,
    haptics: {
      playImpact: () => latestCalls.setState({ haptic: 'impact' }),
      playNotification: (haptic) => latestCalls.setState({ haptic }),
    },
    screenProtection: {
      setProtectionEnabled: async (isScreenProtected) =>
        latestCalls.setState({ isScreenProtected }),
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
