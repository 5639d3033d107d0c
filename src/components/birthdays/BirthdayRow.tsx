import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { Row } from '@/components/ui/Row';
import { useFormatters } from '@/hooks/useFormatters';
import {
  formatBirthday,
  formatDaysLeft,
  formatUpcomingBirthday,
} from '@/utils/birthdays/birthdayText';
import type { UpcomingBirthday } from '@/utils/birthdays/getUpcomingBirthdays';

import { DaysLeftLabel } from './DaysLeftLabel';
import { LunarBadge } from './LunarBadge';

interface BirthdayRowProps {
  birthday: UpcomingBirthday;
}

export const BirthdayRow = memo(function BirthdayRow({ birthday }: BirthdayRowProps): ReactNode {
  const navigation = useNavigation();
  const formatters = useFormatters();
  const { person, daysLeft } = birthday;
  const subtitle = formatUpcomingBirthday(birthday, formatters);
  const lunarSuffix = person.calendar === 'lunar' ? `, ${formatBirthday(person, formatters)}` : '';
  return (
    <Row
      aria-label={`${person.name}, ${formatDaysLeft(daysLeft)}, ${subtitle}${lunarSuffix}`}
      title={person.name}
      subtitle={subtitle}
      titleBadge={<LunarBadge birthday={person} />}
      leading={<Avatar name={person.name} />}
      trailing={<DaysLeftLabel daysLeft={daysLeft} />}
      onPress={() => navigation.navigate('PersonEdit', { personId: person.id })}
    />
  );
});
