import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/theme';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useFormatters } from '@/hooks/useFormatters';
import type { Birthday } from '@/schemas/birthdays';
import { formatAgeSuffix } from '@/utils/birthdays/birthdayText';
import { getSolarBirthDate } from '@/utils/birthdays/getNextOccurrence';
import { listNextOccurrences } from '@/utils/birthdays/listNextOccurrences';

const OCCURRENCE_COUNT = 3;

interface NextDatesCardProps {
  birthday: Birthday;
}

export function NextDatesCard({ birthday }: NextDatesCardProps): ReactNode {
  const { formatDate } = useFormatters();
  const currentDate = useCurrentDate();
  const [nextOccurrence, ...laterOccurrences] = listNextOccurrences(
    birthday,
    currentDate,
    OCCURRENCE_COUNT,
  );
  if (!nextOccurrence) return null;
  const nextDate = nextOccurrence.occurrenceDate;
  const laterDatesText = laterOccurrences
    .map(({ occurrenceDate }) => formatDate(occurrenceDate, 'monthDayYear'))
    .join(' and ');
  // Lets the user notice a solar year entered for a birth before the lunar New Year.
  const solarBirthDate = birthday.calendar === 'lunar' ? getSolarBirthDate(birthday) : null;
  return (
    <Card isInverse style={styles.card}>
      <View accessible aria-live="polite">
        <AppText font="semibold" color="textOnHeader">
          Next:{' '}
          <AppText font="semibold" color="accent">
            {nextDate === currentDate ? 'Today' : formatDate(nextDate, 'weekdayMonthDayYear')}
          </AppText>
          {formatAgeSuffix(nextOccurrence)}
        </AppText>
        {laterDatesText !== '' && (
          <AppText variant="caption" color="textSecondaryOnHeader">
            Then {laterDatesText}
          </AppText>
        )}
        {solarBirthDate !== null && (
          <AppText variant="caption" color="textSecondaryOnHeader">
            Born {formatDate(solarBirthDate, 'monthDayYear')} in the solar calendar
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACING.md } });
