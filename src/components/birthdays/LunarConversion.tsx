import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import type { BirthDateFormValues, Birthday } from '@/schemas/birthdays';
import { formatLunarMonthDay } from '@/utils/birthdays/birthdayText';
import { getSolarBirthDate } from '@/utils/birthdays/getNextOccurrence';
import { convertSolarToLunar } from '@/utils/birthdays/lunarCalendar';

interface LunarConversionProps {
  values: BirthDateFormValues;
  /** The parsed `values`, when they are a possible date. */
  birthday: Birthday | undefined;
  onConvert: (lunarBirthday: Birthday) => void;
}

/** Offers the lunar date of a full solar birth date, and explains that in an empty lunar form. */
export function LunarConversion({ values, birthday, onConvert }: LunarConversionProps): ReactNode {
  if (values.calendar === 'lunar' && values.day === null) {
    return (
      <AppText variant="caption" color="textSecondary">
        Only know the solar date? Enter it under Solar, with the year, and convert it in one tap.
      </AppText>
    );
  }
  const birthDate = birthday?.calendar === 'solar' ? getSolarBirthDate(birthday) : null;
  const lunarBirthday = birthDate === null ? null : convertSolarToLunar(birthDate);
  if (!lunarBirthday) return null;
  return (
    <Button
      label={`Convert to lunar (${formatLunarMonthDay(lunarBirthday)})`}
      icon="moon-outline"
      variant="link"
      onPress={() => onConvert(lunarBirthday)}
    />
  );
}
