import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { attemptUndoableWrite } from '@/components/ui/attemptAction';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/providers/ServicesContext';
import type { ItemHistoryEntry } from '@/schemas/lists';
import type { NewItem } from '@/services/lists/createListItemService';

import { HeaderChip } from './HeaderChip';

const ACCESSIBILITY_ACTIONS = [{ name: 'deleteSuggestion', label: 'Remove suggestion' }];

interface SuggestionChipsProps {
  suggestions: ItemHistoryEntry[];
  hasPrices: boolean;
  onSelect: (item: NewItem) => void;
}

export function SuggestionChips({
  suggestions,
  hasPrices,
  onSelect,
}: SuggestionChipsProps): ReactNode {
  const { listItems } = useServices();
  const { formatUnitPrice } = useFormatters();

  function deleteSuggestion(suggestion: ItemHistoryEntry): void {
    attemptUndoableWrite('Suggestion removed', () => listItems.deleteSuggestion(suggestion));
  }

  function renderChip(suggestion: ItemHistoryEntry): ReactNode {
    const { name } = suggestion;
    const unitPrice = hasPrices ? suggestion.unitPrice : null;
    const priceText = unitPrice === null ? undefined : formatUnitPrice(unitPrice);
    return (
      <HeaderChip
        key={suggestion.normalizedName}
        icon="add"
        label={name}
        detail={priceText}
        aria-label={priceText ? `Add ${name}, ${priceText}` : `Add ${name}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => deleteSuggestion(suggestion)}
        onPress={() => onSelect({ name, unitPrice })}
        onLongPress={() => deleteSuggestion(suggestion)}
      />
    );
  }

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {suggestions.map(renderChip)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.xl },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.xl },
});
