import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/theme';

interface QuoteSharingButtonsProps {
  onCopy: () => void;
  onShare: () => void;
}

export function QuoteSharingButtons({ onCopy, onShare }: QuoteSharingButtonsProps): ReactNode {
  return (
    <View style={styles.row}>
      <Button
        label="Copy"
        icon="copy-outline"
        variant="secondary"
        isCompact
        onPress={onCopy}
        style={styles.button}
      />
      <Button
        label="Share"
        icon="share-outline"
        variant="secondary"
        isCompact
        onPress={onShare}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  button: { flexGrow: 1 },
});
