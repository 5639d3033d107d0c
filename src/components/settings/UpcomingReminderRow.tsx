import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { useFormatters } from '@/hooks/useFormatters';
import { useLinkOpener } from '@/hooks/useLinkOpener';
import type { NotificationRequest } from '@/interfaces/NotificationScheduler';
import { getClockTime } from '@/utils/calendarDate';
import { parseDeepLink } from '@/utils/deepLinks';

// At a larger scale the time leaves too little width for the title on a 320 dp screen.
const MAX_TIME_SCALE = 1.3;

interface UpcomingReminderRowProps {
  request: NotificationRequest;
}

export function UpcomingReminderRow({ request }: UpcomingReminderRowProps): ReactNode {
  const openLink = useLinkOpener();
  const timeText = useFormatters().formatTime(getClockTime(new Date(request.triggerAtMs)));
  const isBirthday = parseDeepLink(request.url)?.target === 'person';
  return (
    <Row
      aria-label={`${request.title}, ${timeText}`}
      accessibilityHint={request.body}
      title={request.title}
      subtitle={request.body}
      leading={
        <View style={styles.time}>
          <Icon
            name={isBirthday ? 'gift' : 'checkbox'}
            size={20}
            color={isBirthday ? 'infoText' : 'accentText'}
          />
          <AppText
            variant="caption"
            font="semibold"
            isTabular
            maxFontSizeMultiplier={MAX_TIME_SCALE}
          >
            {timeText}
          </AppText>
        </View>
      }
      onPress={() => openLink(request.url)}
    />
  );
}

const styles = StyleSheet.create({ time: { alignItems: 'center', gap: 2, minWidth: 62 } });
