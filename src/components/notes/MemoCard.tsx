import { useNavigation } from '@react-navigation/native';
import { memo as memoizeComponent, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Excerpt } from '@/components/search/Excerpt';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import type { Memo } from '@/schemas/notes';
import type { CalendarDate } from '@/utils/calendarDate';
import { formatEditTime } from '@/utils/notes/formatEditTime';
import { getMemoDisplayText } from '@/utils/notes/memoText';

const LINE_COUNT = 2;

interface MemoCardProps {
  memo: Memo;
  query: string;
  currentDate: CalendarDate;
  onOpenMenu: (memo: Memo) => void;
}

export const MemoCard = memoizeComponent(function MemoCard({
  memo,
  query,
  currentDate,
  onOpenMenu,
}: MemoCardProps): ReactNode {
  const navigation = useNavigation();
  const formatters = useFormatters();
  const { title, body } = getMemoDisplayText(memo);

  function openMemo(): void {
    Keyboard.dismiss();
    navigation.navigate('MemoEdit', { memoId: memo.id });
  }

  return (
    <Card onPress={openMemo} onLongPress={() => onOpenMenu(memo)} style={styles.card}>
      <View style={styles.titleRow}>
        <AppText variant="rowTitle" numberOfLines={LINE_COUNT} style={styles.title}>
          <Excerpt text={title} query={query} lineCount={LINE_COUNT} />
        </AppText>
        {memo.pinned && <Badge label="Pinned" icon="bookmark" />}
      </View>
      {body !== '' && (
        <AppText numberOfLines={LINE_COUNT}>
          <Excerpt text={body} query={query} lineCount={LINE_COUNT} />
        </AppText>
      )}
      <AppText variant="caption" color="textSecondary" style={styles.editTime}>
        {formatEditTime(memo.updatedAt, currentDate, formatters)}
      </AppText>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, marginBottom: SPACING.md },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  title: { flex: 1 },
  editTime: { marginTop: SPACING.xs },
});
