import { type ReactNode, useMemo } from 'react';

import { ExactAlarmLink } from '@/components/reminders/ExactAlarmLink';
import { ReminderStatusBanner } from '@/components/reminders/ReminderStatusBanner';
import { NotificationGroup } from '@/components/settings/NotificationGroup';
import { UpcomingReminderRow } from '@/components/settings/UpcomingReminderRow';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { GroupedList } from '@/components/ui/GroupedList';
import { IconIllustration } from '@/components/ui/IconIllustration';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useUpcomingRequests } from '@/hooks/settings/useUpcomingRequests';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import type { ScreenProps } from '@/navigation/routes';
import { useServices } from '@/providers/ServicesContext';
import { groupRequestsByDate } from '@/utils/settings/groupRequestsByDate';

export function UpcomingRemindersScreen({
  navigation,
}: ScreenProps<'UpcomingReminders'>): ReactNode {
  const { maxPendingCount } = useServices().adapters.notificationScheduler;
  const upcomingRequests = useUpcomingRequests();
  const isShortWindow = useIsShortWindow();
  const currentDate = useCurrentDate();
  const { formatRelativeDate } = useFormatters();
  const groups = useMemo(
    () =>
      groupRequestsByDate(upcomingRequests).map(({ date, requests }) => ({
        title: formatRelativeDate(date, currentDate),
        items: requests,
      })),
    [upcomingRequests, currentDate, formatRelativeDate],
  );
  return (
    <Screen>
      <ScreenHeader title="Upcoming reminders" onBack={navigation.goBack} />
      <GroupedList
        groups={groups}
        getKey={({ identifier }) => identifier}
        renderItem={(request) => <UpcomingReminderRow request={request} />}
        header={
          <>
            <ReminderStatusBanner />
            <NotificationGroup />
            <ExactAlarmLink />
            {upcomingRequests.length > maxPendingCount && (
              <Banner
                tint="grey"
                icon="information-circle"
                message={`Your phone holds about ${maxPendingCount} reminders at a time. Tuckbox adds the next ones whenever you open it.`}
              />
            )}
          </>
        }
        emptyState={
          <EmptyState
            illustration={!isShortWindow && <IconIllustration icon="notifications" />}
            title="No reminders coming up"
            message="Reminders you set on list items and birthdays appear here."
            action={{
              label: 'Add a birthday',
              icon: 'add',
              onPress: () => navigation.navigate('PersonEdit', {}),
            }}
          />
        }
      />
    </Screen>
  );
}
