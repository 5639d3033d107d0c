import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';

import { BirthdayRow } from '@/components/birthdays/BirthdayRow';
import { ReminderStatusBanner } from '@/components/reminders/ReminderStatusBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { GroupedList } from '@/components/ui/GroupedList';
import { IconButton } from '@/components/ui/IconButton';
import { IconIllustration } from '@/components/ui/IconIllustration';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useStoreState } from '@/hooks/useStoreState';
import { useServices } from '@/providers/ServicesContext';
import { getUpcomingBirthdays } from '@/utils/birthdays/getUpcomingBirthdays';

export function BirthdaysScreen(): ReactNode {
  const navigation = useNavigation();
  const { birthdays } = useServices();
  const currentDate = useCurrentDate();
  const people = useStoreState(birthdays.store, (state) => state);
  const groups = useMemo(
    () => [{ title: 'Upcoming', items: getUpcomingBirthdays(people, currentDate) }],
    [people, currentDate],
  );
  const addBirthday = (): void => navigation.navigate('PersonEdit', {});
  return (
    <Screen>
      <ScreenHeader
        title="Birthdays"
        actions={
          <IconButton icon="add" label="New birthday" variant="accent" onPress={addBirthday} />
        }
      />
      <GroupedList
        groups={groups}
        getKey={({ person }) => person.id}
        renderItem={(birthday) => <BirthdayRow birthday={birthday} />}
        header={<ReminderStatusBanner />}
        emptyState={
          <EmptyState
            illustration={<IconIllustration icon="gift" />}
            title="No birthdays yet"
            message="Add a solar or lunar birthday and get reminded in time."
            action={{ label: 'Add a birthday', icon: 'add', onPress: addBirthday }}
          />
        }
      />
    </Screen>
  );
}
