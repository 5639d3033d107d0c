import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { useFormatters } from '@/hooks/useFormatters';
import { useLinkOpener } from '@/hooks/useLinkOpener';
import type { NotificationRequest } from '@/interfaces/NotificationScheduler';
import { getClockTime } from '@/utils/calendarDate';
import { parseDeepLink } from '@/utils/deepLinks';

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
      leading={isBirthday ? <IconTile icon="gift" tint="violet" /> : <IconTile icon="checkbox" />}
      trailing={
        <AppText variant="caption" font="semibold" isTabular>
          {timeText}
        </AppText>
      }
      onPress={() => openLink(request.url)}
    />
  );
}
