import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { attemptOpenSettings } from '@/components/ui/attemptAction';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import { useServices } from '@/providers/ServicesContext';

/** Always shown on Android 12+, because no API reports whether exact alarms are allowed. */
export function ExactAlarmLink(): ReactNode {
  const { reminders, adapters } = useServices();
  const { openExactAlarmSettings } = adapters.systemSettings;
  if (!openExactAlarmSettings) return null;

  const openSettings = (): void => {
    // Existing alarms stay inexact until they are scheduled again.
    reminders.invalidateSchedule();
    attemptOpenSettings(openExactAlarmSettings);
  };

  return (
    <Touchable aria-label="Allow exact alarms" onPress={openSettings} style={styles.link}>
      <AppText variant="caption" color="textSecondary">
        Android can delay reminders.
      </AppText>
      <AppText variant="caption" font="semibold" color="accentText">
        Allow exact alarms
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'flex-start',
    columnGap: SPACING.xs,
  },
});
