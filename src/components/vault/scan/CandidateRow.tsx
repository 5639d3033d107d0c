import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Checkbox } from '@/components/ui/Checkbox';
import { Chip } from '@/components/ui/Chip';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { VAULT_FIELD_LABELS } from '@/constants/vaultFieldLabels';
import { useFormatters } from '@/hooks/useFormatters';
import type { Assignment } from '@/utils/vault/scan/assignments';
import { describeCandidate } from '@/utils/vault/scan/describeCandidate';
import { formatCandidate } from '@/utils/vault/scan/formatCandidate';

interface CandidateRowProps {
  assignment: Assignment;
  isOverwrite: boolean;
  onSelectedChange: (isSelected: boolean) => void;
  onFieldPress: () => void;
}

export function CandidateRow({
  assignment: { candidate, targetField, isSelected },
  isOverwrite,
  onSelectedChange,
  onFieldPress,
}: CandidateRowProps): ReactNode {
  const formatters = useFormatters();
  const text = formatCandidate(candidate);
  const label = VAULT_FIELD_LABELS[targetField];
  return (
    <View style={styles.row}>
      <View>
        <Checkbox label={text} isChecked={isSelected} onChange={onSelectedChange} />
      </View>
      <View style={styles.content}>
        <View style={styles.text}>
          <AppText variant="caption" font="monospace" style={styles.value}>
            {text}
          </AppText>
          <AppText variant="caption" color={isOverwrite ? 'warningText' : 'textSecondary'}>
            {isOverwrite ? 'Replaces what you typed' : describeCandidate(candidate, formatters)}
          </AppText>
        </View>
        <Chip
          label={label}
          accessibilityLabel={`Field for ${text}: ${label}`}
          trailingIcon="chevron-down"
          onPress={onFieldPress}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  // The chip moves below a value that is too long to share the row.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
  },
  text: { flexShrink: 1, justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
  value: { letterSpacing: -0.3 },
});
