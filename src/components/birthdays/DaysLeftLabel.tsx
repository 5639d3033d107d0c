import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';

interface DaysLeftLabelProps {
  daysLeft: number;
}

export function DaysLeftLabel({ daysLeft }: DaysLeftLabelProps): ReactNode {
  if (daysLeft === 0) return <Badge label="Today" />;
  return (
    <View style={styles.column}>
      <AppText variant="title" isTabular style={styles.count}>
        {daysLeft}
      </AppText>
      <AppText variant="small" font="regular" color="textSecondary">
        {daysLeft === 1 ? 'day' : 'days'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'flex-end' },
  count: { fontSize: 20, lineHeight: 24 },
});
