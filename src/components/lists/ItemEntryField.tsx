import { type ReactNode, type Ref } from 'react';
import { AccessibilityInfo, View, type TextInput } from 'react-native';

import { AppTextInput } from '@/components/ui/AppTextInput';
import { attemptUndoableWrite, attemptWrite } from '@/components/ui/attemptAction';
import { IconButton } from '@/components/ui/IconButton';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useItemDraft } from '@/hooks/lists/useItemDraft';
import { useServices } from '@/providers/ServicesContext';
import { createThemedStyles, useTheme } from '@/providers/ThemeProvider';
import type { List } from '@/schemas/lists';
import type { NewItem } from '@/services/lists/createListItemService';
import { formatCount } from '@/utils/formatCount';

import { EntryFeedback } from './EntryFeedback';

interface ItemEntryFieldProps {
  list: List;
  inputRef: Ref<TextInput>;
  autoFocus: boolean;
  onHasTextChange: (hasText: boolean) => void;
  onItemAdded: () => void;
}

/** In a multiline input, some keyboards insert a line break instead of sending the submit action. */
function isLineBreakInsertion(text: string, nextText: string): boolean {
  return (
    nextText.length === text.length + 1 && nextText.split('\n').length > text.split('\n').length
  );
}

export function ItemEntryField({
  list,
  inputRef,
  autoFocus,
  onHasTextChange,
  onItemAdded,
}: ItemEntryFieldProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { listItems, adapters } = useServices();
  const draft = useItemDraft(list.kind);

  function setText(text: string): void {
    draft.setText(text);
    onHasTextChange(text.trim() !== '');
  }

  function addItem(item: NewItem): void {
    if (!attemptWrite(() => listItems.addItems(list.id, [item]))) return;
    setText('');
    AccessibilityInfo.announceForAccessibility(`Added ${item.name}`);
    onItemAdded();
  }

  function addPastedItems(items: NewItem[]): void {
    const isSaved = attemptUndoableWrite(`Added ${formatCount(items.length, 'item')}`, () => {
      const itemIds = listItems.addItems(list.id, items).map(({ id }) => id);
      return () => listItems.deleteItems(list.id, itemIds);
    });
    if (isSaved) setText('');
  }

  function submitDraft(): void {
    const result = draft.parseLatestText();
    if (result.status !== 'parsed') {
      adapters.haptics.playNotification('error');
      return;
    }
    const { items } = result;
    if (items.length > 1) addPastedItems(items);
    else if (items[0]) addItem(items[0]);
  }

  function handleTextChange(text: string): void {
    const previousText = draft.getLatestText();
    if (isLineBreakInsertion(previousText, text)) {
      submitDraft();
      return;
    }
    setText(text);
    if (previousText !== '') return;
    const result = draft.parseLatestText();
    if (result.status === 'parsed' && result.items.length > 1) addPastedItems(result.items);
  }

  return (
    <View>
      <View style={styles.field}>
        <AppTextInput
          ref={inputRef}
          aria-label="New item"
          placeholder={list.kind === 'shopping' ? 'Add an item' : 'Add a task'}
          placeholderTextColor={colors.textSecondaryOnHeaderField}
          value={draft.text}
          autoFocus={autoFocus}
          // A single-line input replaces the line breaks of pasted text with spaces.
          multiline
          returnKeyType="done"
          submitBehavior="submit"
          onChangeText={handleTextChange}
          onSubmitEditing={submitDraft}
          style={styles.input}
        />
        <IconButton icon="arrow-up" label="Add item" variant="accent" onPress={submitDraft} />
      </View>
      <View style={styles.feedback}>
        <EntryFeedback list={list} draft={draft} onSuggestionSelect={addItem} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    padding: SPACING.xs,
    borderRadius: MIN_TOUCH_SIZE / 2 + SPACING.xs,
    backgroundColor: colors.headerField,
  },
  input: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE - 2 * SPACING.sm,
    maxHeight: 96,
    // Padding scrolls away with long text, so part of the inset is a margin.
    marginVertical: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    // iOS ignores paddingVertical on a multiline input.
    paddingTop: 5,
    paddingBottom: 5,
    color: colors.textOnHeaderField,
  },
  feedback: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    marginTop: SPACING.xs,
    marginBottom: -SPACING.lg,
  },
}));
