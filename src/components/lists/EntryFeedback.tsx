import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import type { ItemDraft } from '@/hooks/lists/useItemDraft';
import { useStoreState } from '@/hooks/useStoreState';
import { useServices } from '@/providers/ServicesContext';
import type { List } from '@/schemas/lists';
import type { NewItem } from '@/services/lists/createListItemService';
import type { ItemTextResult } from '@/utils/lists/parseItemText';

import { EntryPreview } from './EntryPreview';
import { HeaderChip } from './HeaderChip';
import { SuggestionChips } from './SuggestionChips';

interface EntryFeedbackProps {
  list: List;
  draft: ItemDraft;
  onSuggestionSelect: (item: NewItem) => void;
}

/** True when `result` is one line, from which a quantity or a price was read. */
function hasParsedNumber(result: ItemTextResult): boolean {
  if (result.status !== 'parsed') return result.lineCount === 1;
  const { items } = result;
  return items.length === 1 && items.some((item) => item.quantity !== 1 || item.unitPrice !== null);
}

/** Returns null when no suggestions apply. Tasks seldom repeat, so they need a typed query. */
function getSuggestionQuery(
  { result, isNumberKept }: ItemDraft,
  listKind: List['kind'],
): string | null {
  if (result.status !== 'parsed' || result.items.length > 1) return null;
  const [item] = result.items;
  if (isNumberKept || hasParsedNumber(result) || item?.isQuantityOutOfRange) return null;
  if (item) return item.name;
  return listKind === 'shopping' ? '' : null;
}

/** The line under the entry field: matching suggestions, or else a preview of the draft. */
export function EntryFeedback({ list, draft, onSuggestionSelect }: EntryFeedbackProps): ReactNode {
  const { listItems } = useServices();
  // The subscription renders this component again, and so repeats the query, after each write.
  useStoreState(listItems.store, (cache) => cache);
  const query = getSuggestionQuery(draft, list.kind);
  const suggestions = query === null ? [] : listItems.getSuggestions(list, query);

  if (suggestions.length > 0) {
    return (
      <SuggestionChips
        suggestions={suggestions}
        hasPrices={list.kind === 'shopping'}
        onSelect={onSuggestionSelect}
      />
    );
  }
  return (
    <View style={styles.row}>
      <View style={styles.preview}>
        <EntryPreview listKind={list.kind} result={draft.result} />
      </View>
      {(draft.isNumberKept || hasParsedNumber(draft.result)) && (
        <HeaderChip
          role="checkbox"
          label="Keep in name"
          accessibilityHint="Keeps the number as part of the name"
          aria-checked={draft.isNumberKept}
          isSelected={draft.isNumberKept}
          onPress={draft.toggleNumberKept}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  preview: { flex: 1, paddingLeft: SPACING.lg, paddingVertical: SPACING.xs },
});
