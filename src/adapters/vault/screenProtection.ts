import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenProtection } from '@/interfaces/ScreenProtection';

const MAX_BLUR_INTENSITY = 1;

// Android's FLAG_SECURE also hides the app-switcher preview, and these two calls throw there.
async function setAppSwitcherBlur(isEnabled: boolean): Promise<void> {
  if (Platform.OS !== 'ios') return;
  if (isEnabled) await ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
  else await ScreenCapture.disableAppSwitcherProtectionAsync();
}

export const screenProtection: ScreenProtection = {
  async setProtectionEnabled(isEnabled) {
    // Both native calls start before any await, so consecutive changes apply in order.
    await Promise.all([
      isEnabled
        ? ScreenCapture.preventScreenCaptureAsync()
        : ScreenCapture.allowScreenCaptureAsync(),
      setAppSwitcherBlur(isEnabled),
    ]);
  },
};
