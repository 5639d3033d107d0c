import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button, type ButtonAction } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { RADIUS, SPACING } from '@/constants/theme';
import { useStoreState } from '@/hooks/useStoreState';
import { useServices } from '@/providers/ServicesContext';
import { createThemedStyles } from '@/providers/ThemeProvider';
import type { BackupStep } from '@/services/backup/writeDriveBackup';

// In Settings the card is in the header, which does not scroll.
const MAX_FONT_SCALE = 1.3;

const STEPS: Record<BackupStep, { message: string; progress: number }> = {
  preparing: { message: 'Reaching your drive', progress: 0.15 },
  writing: { message: 'Saving the file', progress: 0.45 },
  verifying: { message: 'Checking the saved copy', progress: 0.7 },
  pruning: { message: 'Removing old backups', progress: 0.9 },
};

export interface StatusContent {
  icon: IconName;
  isWarning: boolean;
  title: string;
  message: string;
  action?: ButtonAction;
  /** Puts the button below a `message` of several lines. */
  isStacked?: boolean;
}

function getProgressContent(step: BackupStep): StatusContent {
  return {
    icon: 'cloud-upload',
    isWarning: false,
    title: 'Backing up…',
    message: STEPS[step].message,
  };
}

interface StatusCardLayoutProps {
  content: StatusContent;
}

/** A dark card that shows `content`, or the progress while a backup runs. */
export function StatusCardLayout({ content }: StatusCardLayoutProps): ReactNode {
  const styles = useStyles();
  const step = useStoreState(useServices().backup.progressStore, (state) => state.step);
  const { icon, isWarning, title, message, action, isStacked } = step
    ? getProgressContent(step)
    : content;
  return (
    <View style={styles.card}>
      <View style={[styles.summary, isStacked && styles.fullWidth]}>
        <Icon name={icon} size={30} color={isWarning ? 'warningOnHeader' : 'accent'} />
        <View aria-live="polite" style={styles.text}>
          <AppText variant="rowTitle" color="textOnHeader" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {title}
          </AppText>
          <AppText
            variant="caption"
            color="textSecondaryOnHeader"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {message}
          </AppText>
        </View>
      </View>
      {action && <Button {...action} isCompact style={styles.button} />}
      {step && (
        <View style={styles.fullWidth}>
          <ProgressBar
            label="Backup progress"
            progress={STEPS[step].progress}
            trackColor="headerTrack"
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.headerControl,
  },
  // The summary takes the spare width beside the button, which fills the row once it wraps.
  summary: {
    flexGrow: 100,
    flexBasis: 180,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  text: { flex: 1 },
  button: { flexGrow: 1, paddingHorizontal: SPACING.md },
  fullWidth: { flexBasis: '100%' },
}));
