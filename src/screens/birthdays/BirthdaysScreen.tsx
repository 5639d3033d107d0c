import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { AdBanner } from '@/components/ads/AdBanner';
import { BirthdayRow } from '@/components/birthdays/BirthdayRow';
import { BirthdaysHeader } from '@/components/birthdays/BirthdaysHeader';
import { BirthdaysIllustration } from '@/components/birthdays/BirthdaysIllustration';
import { ReminderStatusBanner } from '@/components/reminders/ReminderStatusBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { GroupedList } from '@/components/ui/GroupedList';
import { NoSearchResults } from '@/components/ui/NoSearchResults';
import { Screen } from '@/components/ui/Screen';
import { useBirthdayList } from '@/hooks/birthdays/useBirthdayList';

export function BirthdaysScreen(): ReactNode {
  const navigation = useNavigation();
  const [query, setQuery] = useState<string | null>(null);
  const { nextBirthday, monthGroups } = useBirthdayList(query);
  const firstUseState = (
    <EmptyState
      illustration={<BirthdaysIllustration />}
      title="No birthdays yet"
      message="Add a solar or lunar birthday and get reminded in time."
      action={{
        label: 'Add a birthday',
        icon: 'add',
        onPress: () => navigation.navigate('PersonEdit', {}),
      }}
      secondaryAction={{
        label: 'Find them in your contacts',
        onPress: () => navigation.navigate('ContactsImport'),
      }}
    />
  );
  return (
    <Screen>
      <BirthdaysHeader nextBirthday={nextBirthday} query={query} onChangeQuery={setQuery} />
      <GroupedList
        groups={monthGroups}
        scrollResetKey={query ?? undefined}
        getKey={({ person }) => person.id}
        renderItem={(birthday) => <BirthdayRow birthday={birthday} />}
        header={nextBirthday && <ReminderStatusBanner />}
        emptyState={nextBirthday && query ? <NoSearchResults query={query} /> : firstUseState}
      />
      <AdBanner />
    </Screen>
  );
}
