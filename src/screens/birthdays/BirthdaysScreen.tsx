import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { AdBanner } from '@/components/ads/AdBanner';
import { BirthdayRow } from '@/components/birthdays/BirthdayRow';
import { BirthdaysHeader } from '@/components/birthdays/BirthdaysHeader';
import { BirthdaysIllustration } from '@/components/birthdays/BirthdaysIllustration';
import { ReminderStatusBanner } from '@/components/reminders/ReminderStatusBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { GroupedList } from '@/components/ui/GroupedList';
import { KeyboardAvoidingBody } from '@/components/ui/KeyboardAvoidingBody';
import { NoSearchResults } from '@/components/ui/NoSearchResults';
import { Screen } from '@/components/ui/Screen';
import { useBirthdayList } from '@/hooks/birthdays/useBirthdayList';
import { useHeaderSearch } from '@/hooks/search/useHeaderSearch';

export function BirthdaysScreen(): ReactNode {
  const navigation = useNavigation();
  const search = useHeaderSearch();
  const query = search.deferredQuery;
  const { nextBirthday, monthGroups } = useBirthdayList(search.isOpen ? query : null);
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
      <BirthdaysHeader nextBirthday={nextBirthday} search={search} />
      <KeyboardAvoidingBody>
        <GroupedList
          groups={monthGroups}
          scrollResetKey={query}
          getKey={({ person }) => person.id}
          renderItem={(birthday) => <BirthdayRow birthday={birthday} />}
          header={nextBirthday && <ReminderStatusBanner />}
          emptyState={nextBirthday && query ? <NoSearchResults query={query} /> : firstUseState}
        />
      </KeyboardAvoidingBody>
      <AdBanner />
    </Screen>
  );
}
