import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { CheckCircle } from '@/components/ui/CheckCircle';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import { useServices } from '@/providers/ServicesContext';
import { createThemedStyles } from '@/providers/ThemeProvider';
import { formatCount } from '@/utils/formatCount';
import { joinLines } from '@/utils/scan/joinLines';
import { toggleLineSelection } from '@/utils/scan/toggleLineSelection';

import { ReviewActions } from './ReviewActions';

interface LineSelectionSheetProps {
  lines: string[];
  onConfirm: (paragraph: string) => void;
  onRescan: () => void;
}

export function LineSelectionSheet({
  lines,
  onConfirm,
  onRescan,
}: LineSelectionSheetProps): ReactNode {
  const styles = useStyles();
  const { haptics } = useServices().adapters;
  const [selectedIndexes, setSelectedIndexes] = useState<number[]>([]);
  const selectedLines = lines.filter((_, index) => selectedIndexes.includes(index));
  const hasSelection = selectedLines.length > 0;

  function toggleLine(index: number): void {
    haptics.playImpact();
    setSelectedIndexes((indexes) => toggleLineSelection(indexes, index));
  }

  return (
    <Sheet
      title="Choose lines"
      subtitle="Tap the first and last line."
      headerAction={
        <Button
          label={hasSelection ? 'Clear' : 'Select all'}
          variant="link"
          onPress={() => setSelectedIndexes(hasSelection ? [] : [...lines.keys()])}
        />
      }
      footer={
        <ReviewActions
          confirmLabel={
            hasSelection ? `Use ${formatCount(selectedLines.length, 'line')}` : 'Use lines'
          }
          canConfirm={hasSelection}
          onConfirm={() => onConfirm(joinLines(selectedLines))}
          onRescan={onRescan}
        />
      }
      onClose={onRescan}
    >
      <View style={styles.lines}>
        {lines.map((line, index) => {
          const isSelected = selectedIndexes.includes(index);
          return (
            <Touchable
              key={index}
              role="checkbox"
              aria-label={line}
              aria-checked={isSelected}
              onPress={() => toggleLine(index)}
              style={[styles.line, isSelected && styles.selectedLine]}
            >
              <CheckCircle isChecked={isSelected} />
              <AppText style={styles.text}>{line}</AppText>
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  lines: { marginHorizontal: -SPACING.xl },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xs,
  },
  selectedLine: { backgroundColor: colors.accentTint },
  text: { flex: 1 },
}));
