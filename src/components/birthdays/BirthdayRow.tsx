import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { useFormatters } from '@/hooks/useFormatters';
import type { UpcomingBirthday } from '@/utils/birthdays/getUpcomingBirthdays';
import { formatCount } from '@/utils/formatCount';

interface BirthdayRowProps {
  birthday: UpcomingBirthday;
}

export function BirthdayRow({ birthday }: BirthdayRowProps): ReactNode {
  const navigation = useNavigation();
  const { person, occurrenceDate, ageAtOccurrence, daysLeft } = birthday;
  const dateText = useFormatters().formatDate(occurrenceDate, 'weekdayMonthDay');
  return (
    <Row
      title={person.name}
      subtitle={ageAtOccurrence ? `${dateText} · turns ${ageAtOccurrence}` : dateText}
      titleBadge={
        person.calendar === 'lunar' && (
          <Badge icon="moon" tint="violet" label={`${person.month}/${person.day}`} />
        )
      }
      leading={<Avatar name={person.name} />}
      trailing={
        <AppText variant="rowTitle">
          {daysLeft === 0 ? 'Today' : formatCount(daysLeft, 'day')}
        </AppText>
      }
      onPress={() => navigation.navigate('PersonEdit', { personId: person.id })}
    />
  );
}
