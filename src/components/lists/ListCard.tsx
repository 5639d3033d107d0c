import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SPACING } from '@/constants/theme';
import { useListItems } from '@/hooks/lists/useListItems';
import { useFormatters } from '@/hooks/useFormatters';
import type { List } from '@/schemas/lists';
import { calculateProgress } from '@/utils/lists/calculateProgress';
import type { LocalDateTime } from '@/utils/lists/localDateTime';
import { summarizeList } from '@/utils/lists/summarizeList';

import { AmountLayout } from './AmountLayout';

interface ListCardProps {
  list: List;
  currentDateTime: LocalDateTime;
}

export const ListCard = memo(function ListCard({
  list,
  currentDateTime,
}: ListCardProps): ReactNode {
  const navigation = useNavigation();
  const formatters = useFormatters();
  const items = useListItems(list.id);
  const { progressText, totalText, reminderText, isOverdue } = summarizeList(
    list,
    items,
    currentDateTime,
    formatters,
  );
  return (
    <Card
      accessibilityLabel={[list.title, progressText, totalText, reminderText]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('ListDetail', { listId: list.id })}
      style={styles.card}
    >
      <View style={styles.row}>
        <IconTile icon={list.icon} tint={list.tint} />
        <View style={styles.text}>
          <AmountLayout
            amount={
              totalText !== null && (
                <AppText variant="rowTitle" isTabular>
                  {totalText}
                </AppText>
              )
            }
          >
            <AppText variant="rowTitle" numberOfLines={2}>
              {list.title}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {progressText}
              {reminderText !== null && ' · '}
              <AppText variant="caption" color={isOverdue ? 'danger' : 'textSecondary'}>
                {reminderText}
              </AppText>
            </AppText>
          </AmountLayout>
        </View>
      </View>
      <ProgressBar label="Checked items" progress={calculateProgress(items).checkedFraction} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
