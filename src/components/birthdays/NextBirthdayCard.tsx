import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { RADIUS, SPACING } from '@/constants/theme';
import { useGiftIdeas } from '@/hooks/birthdays/useGiftIdeas';
import { useFormatters } from '@/hooks/useFormatters';
import { createThemedStyles } from '@/providers/ThemeProvider';
import { formatDaysLeft } from '@/utils/birthdays/birthdayText';
import type { UpcomingBirthday } from '@/utils/birthdays/getUpcomingBirthdays';

import { LunarBadge } from './LunarBadge';

interface NextBirthdayCardProps {
  birthday: UpcomingBirthday;
  isCompact: boolean;
}

export function NextBirthdayCard({ birthday, isCompact }: NextBirthdayCardProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { person, occurrenceDate, ageAtOccurrence, daysLeft } = birthday;
  const giftIdea = useGiftIdeas(person.id).find(({ given }) => !given);
  const eventText = ageAtOccurrence ? `turns ${ageAtOccurrence}` : 'has a birthday';
  const daysLeftText = formatDaysLeft(daysLeft);
  const subtitle = giftIdea
    ? `Gift idea: ${giftIdea.text}`
    : formatDate(occurrenceDate, 'weekdayMonthDay');
  const variant = isCompact ? 'rowTitle' : 'title';
  return (
    <Card
      isInverse
      accessibilityLabel={`Next birthday: ${person.name} ${eventText} ${daysLeftText}. ${subtitle}`}
      onPress={() => navigation.navigate('PersonEdit', { personId: person.id })}
      style={styles.card}
    >
      <View style={[styles.disc, isCompact && styles.compactDisc]}>
        <Icon name="gift" size={isCompact ? 22 : 28} color="textOnAccent" />
      </View>
      <View style={styles.text}>
        {/* Separate texts, so that a long name is shortened and the rest stays visible. */}
        <View style={styles.sentence}>
          <AppText variant={variant} color="textOnHeader" numberOfLines={1}>
            {person.name}
          </AppText>
          <AppText variant={variant} color="textOnHeader">
            {eventText}
          </AppText>
          <AppText variant={variant} color="accent">
            {daysLeftText}
          </AppText>
        </View>
        <View style={styles.detailRow}>
          <AppText
            variant="caption"
            color="textSecondaryOnHeader"
            numberOfLines={1}
            style={styles.subtitle}
          >
            {subtitle}
          </AppText>
          <LunarBadge birthday={person} />
        </View>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  disc: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
  compactDisc: { width: 44, height: 44 },
  text: { flex: 1 },
  sentence: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
  detailRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  subtitle: { flexShrink: 1 },
}));
