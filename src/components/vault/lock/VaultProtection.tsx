import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { attemptDeviceAction } from '@/components/ui/attemptAction';
import { Logo } from '@/components/ui/Logo';
import { useStoreState } from '@/hooks/useStoreState';
import { useServices } from '@/providers/ServicesContext';
import { createThemedStyles } from '@/providers/ThemeProvider';

/** Mounted while a protected route has focus. It blocks screen capture, and locks on unmount. */
export function VaultProtection(): ReactNode {
  const styles = useStyles();
  const { vault, adapters } = useServices();
  const isInBackground = useStoreState(
    vault.lockStore,
    (state) => state.backgroundSinceMs !== null,
  );

  useEffect(() => {
    const { setProtectionEnabled } = adapters.screenProtection;
    attemptDeviceAction(() => setProtectionEnabled(true), 'Couldn’t block screenshots here.');
    return () => {
      vault.lock('navigation');
      attemptDeviceAction(() => setProtectionEnabled(false), 'Couldn’t allow screenshots again.');
    };
  }, [vault, adapters]);

  // On resume the system draws the last frame before JS runs, so the content stays covered until
  // the lock timeout has been checked.
  return (
    isInBackground && (
      <View aria-label="Vault hidden" style={[StyleSheet.absoluteFill, styles.cover]}>
        <Logo size={96} />
      </View>
    )
  );
}

const useStyles = createThemedStyles((colors) => ({
  cover: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.header },
}));
