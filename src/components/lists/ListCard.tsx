import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SPACING } from '@/constants/theme';
import { useListItems } from '@/hooks/lists/useListItems';
import { useFormatters } from '@/hooks/useFormatters';
import type { List } from '@/schemas/lists';
import { calculateTotals } from '@/utils/lists/calculateTotals';

interface ListCardProps {
  list: List;
}

export function ListCard({ list }: ListCardProps): ReactNode {
  const navigation = useNavigation();
  const { formatCents } = useFormatters();
  const items = useListItems(list.id);
  const checkedCount = items.filter((item) => item.checked).length;
  const summary =
    items.length > 0 ? `${items.length - checkedCount} of ${items.length} left` : 'Empty';
  const total = formatCents(calculateTotals(items).listTotalCents);
  return (
    <Card
      accessibilityLabel={`${list.title}, ${summary}, ${total}`}
      onPress={() => navigation.navigate('ListDetail', { listId: list.id })}
      style={styles.card}
    >
      <View style={styles.row}>
        <IconTile icon={list.icon} tint={list.tint} />
        <View style={styles.text}>
          <AppText variant="rowTitle" numberOfLines={2}>
            {list.title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {summary}
          </AppText>
        </View>
        <AppText variant="rowTitle" isTabular>
          {total}
        </AppText>
      </View>
      <ProgressBar label="Checked items" progress={checkedCount / Math.max(items.length, 1)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
