import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Headline } from '@/components/ui/Headline';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/constants/theme';
import { useStoreState } from '@/hooks/useStoreState';
import { type LockViewStatus, useVaultUnlock } from '@/hooks/vault/useVaultUnlock';
import { useServices } from '@/providers/ServicesContext';
import { createThemedStyles } from '@/providers/ThemeProvider';

import { LockEmblem } from './LockEmblem';
import { RecoveryActions } from './RecoveryActions';
import { UnlockActions } from './UnlockActions';

const CONTENT: Record<
  LockViewStatus,
  { icon: IconName; prefix: string; highlight: string; suffix?: string; message: string }
> = {
  locked: {
    icon: 'lock-closed',
    prefix: 'Your vault is ',
    highlight: 'locked',
    message: 'Encrypted on this phone. Open it the way you unlock your screen.',
  },
  noScreenLock: {
    icon: 'keypad',
    prefix: 'Set a ',
    highlight: 'screen lock',
    suffix: ' to use the vault',
    message: 'Your phone’s PIN, pattern or password protects the key to your vault.',
  },
  keyUnavailable: {
    icon: 'key',
    prefix: 'Your vault ',
    highlight: 'didn’t open',
    message:
      'Its key isn’t available. This may be temporary, but it also happens on a new phone or after the screen lock is removed.',
  },
  error: {
    icon: 'alert',
    prefix: 'Your vault ',
    highlight: 'didn’t open',
    message: 'Nothing was changed. Check that your phone has free storage, then try again.',
  },
};

const NO_PASSPHRASE_MESSAGE =
  ' If Retry doesn’t help, you need a backup, because no recovery passphrase is set.';

interface VaultLockViewProps {
  hasBackButton: boolean;
}

export function VaultLockView({ hasBackButton }: VaultLockViewProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const hasPassphrase = useStoreState(useServices().vault.store, (state) => state.hasPassphrase);
  const unlock = useVaultUnlock();
  const { icon, message, ...headline } = CONTENT[unlock.status];
  const isKeyUnavailable = unlock.status === 'keyUnavailable';
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingBottom: hasBackButton ? insets.bottom : 0 },
      ]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        {hasBackButton && (
          <View style={styles.backButton}>
            <IconButton
              icon="chevron-back"
              label="Back"
              variant="header"
              onPress={navigation.goBack}
            />
          </View>
        )}
        <View style={styles.summary}>
          <LockEmblem icon={icon} isCompact={isKeyUnavailable} />
          <Headline {...headline} align="center" />
          <AppText color="textSecondaryOnHeader" align="center" style={styles.message}>
            {message}
            {isKeyUnavailable && !hasPassphrase && NO_PASSPHRASE_MESSAGE}
          </AppText>
        </View>
        <UnlockActions unlock={unlock} />
        {isKeyUnavailable && <RecoveryActions hasPassphrase={hasPassphrase} />}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.header },
  content: {
    flexGrow: 1,
    gap: SPACING.xs,
    padding: SPACING.xl,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xxxl,
  },
  backButton: { alignSelf: 'flex-start' },
  summary: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingBottom: SPACING.xl,
  },
  message: { maxWidth: 320 },
}));
