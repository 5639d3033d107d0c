import { type ReactNode, useRef } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { AppTextInput } from '@/components/ui/AppTextInput';
import { FONT_FAMILIES, FONT_SIZES, SPACING } from '@/constants/theme';
import type { MemoInput } from '@/schemas/notes';
import type { MemoEditor } from '@/services/notes/createMemoEditor';

const TITLE_LINE_HEIGHT = 28;
const MAX_VISIBLE_TITLE_LINES = 3;

interface MemoFieldsProps {
  draft: MemoInput;
  autoFocus: boolean;
  onChangeText: MemoEditor['setText'];
}

// The inputs have no maxLength, because it would truncate a paste without a message.
export function MemoFields({ draft, autoFocus, onChangeText }: MemoFieldsProps): ReactNode {
  const bodyInputRef = useRef<TextInput>(null);
  const focusBody = (): void => bodyInputRef.current?.focus();

  // The title input is multiline only so that it wraps: a line break ends the title.
  function changeTitle(text: string): void {
    onChangeText('title', text.replaceAll('\n', ' '));
    if (text.endsWith('\n')) focusBody();
  }

  return (
    <>
      <AppTextInput
        aria-label="Title"
        placeholder="Title"
        value={draft.title}
        multiline
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={changeTitle}
        onSubmitEditing={focusBody}
        style={styles.title}
      />
      <AppTextInput
        ref={bodyInputRef}
        aria-label="Memo"
        placeholder="Start writing…"
        value={draft.body}
        multiline
        autoFocus={autoFocus}
        onChangeText={(text) => onChangeText('body', text)}
        style={styles.body}
      />
    </>
  );
}

const styles = StyleSheet.create({
  title: {
    maxHeight: SPACING.md + MAX_VISIBLE_TITLE_LINES * TITLE_LINE_HEIGHT,
    marginVertical: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.md,
    paddingBottom: 0,
    lineHeight: TITLE_LINE_HEIGHT,
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: FONT_SIZES.title,
  },
  body: {
    flex: 1,
    paddingHorizontal: SPACING.xl,
    paddingTop: 0,
    paddingBottom: SPACING.md,
    lineHeight: 26,
    textAlignVertical: 'top',
  },
});
