import { type ReactNode, useEffect, useState } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { MemoBanners } from '@/components/notes/MemoBanners';
import { MemoFields } from '@/components/notes/MemoFields';
import { MemoToolbar } from '@/components/notes/MemoToolbar';
import { attemptUndoableWrite } from '@/components/ui/attemptAction';
import { IconButton } from '@/components/ui/IconButton';
import { LeaveGuardDialog } from '@/components/ui/LeaveGuardDialog';
import { NotFoundView } from '@/components/ui/NotFoundView';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useMemoEditor } from '@/hooks/notes/useMemoEditor';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSingleWrite } from '@/hooks/useSingleWrite';
import { useStoreState } from '@/hooks/useStoreState';
import type { ScreenProps } from '@/navigation/routes';
import { useServices } from '@/providers/ServicesContext';
import { createThemedStyles } from '@/providers/ThemeProvider';
import { isMemoEmpty } from '@/utils/notes/memoText';

export function MemoEditScreen({ route, navigation }: ScreenProps<'MemoEdit'>): ReactNode {
  const { memoId } = route.params;
  const styles = useStyles();
  const { adapters, memos } = useServices();
  const [initialMemo] = useState(() => memos.store.getState().find(({ id }) => id === memoId));
  const editor = useMemoEditor(initialMemo);
  const { draft, saveStatus, rejectedField } = useStoreState(editor.store, (state) => state);
  const leaveGuard = useLeaveGuard(saveStatus !== 'saved', editor.saveDraft);
  const writeOnce = useSingleWrite();

  // Clearing all text deletes the stored memo, so leaving offers the text that it was opened with.
  useEffect(
    () => () => {
      const finalState = editor.store.getState();
      if (initialMemo && finalState.saveStatus === 'saved' && isMemoEmpty(finalState.draft)) {
        const undoDeletion = (): void => memos.restoreMemo(initialMemo);
        attemptUndoableWrite('Empty memo discarded', () => undoDeletion);
      }
    },
    [editor, initialMemo, memos],
  );

  function togglePinned(): void {
    adapters.haptics.playImpact();
    editor.togglePinned();
  }

  function deleteMemo(): void {
    if (writeOnce(() => attemptUndoableWrite('Memo deleted', editor.deleteMemo)))
      leaveGuard.leaveScreen();
  }

  if (memoId && !initialMemo) return <NotFoundView subject="Memo" />;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScreenHeader
        title="Memo"
        onBack={navigation.goBack}
        actions={
          <>
            <IconButton
              icon={draft.pinned ? 'bookmark' : 'bookmark-outline'}
              label={draft.pinned ? 'Unpin memo' : 'Pin memo'}
              variant="header"
              onPress={togglePinned}
            />
            <IconButton
              icon="checkmark"
              label="Done"
              variant="accent"
              onPress={navigation.goBack}
            />
          </>
        }
      />
      <MemoBanners
        saveStatus={saveStatus}
        rejectedField={rejectedField}
        onRetrySave={editor.saveDraft}
      />
      <MemoFields draft={draft} autoFocus={!initialMemo} onChangeText={editor.setText} />
      <MemoToolbar draft={draft} saveStatus={saveStatus} onDelete={deleteMemo} />
      <LeaveGuardDialog leaveGuard={leaveGuard} />
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
}));
