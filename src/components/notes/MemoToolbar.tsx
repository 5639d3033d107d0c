import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { type ColorName, SPACING } from '@/constants/theme';
import { useServices } from '@/providers/ServicesContext';
import { createThemedStyles } from '@/providers/ThemeProvider';
import type { MemoEditorState } from '@/services/notes/createMemoEditor';
import { isMemoEmpty } from '@/utils/notes/memoText';

import { shareMemo } from './noteSharing';

const STATUSES = {
  empty: { label: 'Saves as you type', icon: 'create-outline', color: 'textSecondary' },
  pending: { label: 'Saving…', icon: 'ellipsis-horizontal-circle', color: 'textSecondary' },
  saved: { label: 'Saved', icon: 'checkmark-circle-outline', color: 'textSecondary' },
  failed: { label: 'Not saved', icon: 'alert-circle', color: 'danger' },
} satisfies Record<string, { label: string; icon: IconName; color: ColorName }>;

interface MemoToolbarProps extends Omit<MemoEditorState, 'rejectedField'> {
  onDelete: () => void;
}

export function MemoToolbar({ draft, saveStatus, onDelete }: MemoToolbarProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { textSharing } = useServices().adapters;
  const isEmpty = isMemoEmpty(draft);
  const { label, icon, color } =
    STATUSES[isEmpty && saveStatus !== 'failed' ? 'empty' : saveStatus];
  return (
    <View style={[styles.toolbar, { marginBottom: isKeyboardVisible ? 0 : insets.bottom }]}>
      <Icon name={icon} size={18} color={color} />
      <AppText variant="caption" color={color} style={styles.status}>
        {label}
      </AppText>
      <IconButton
        icon="share-outline"
        label="Share memo"
        isDisabled={isEmpty}
        onPress={() => shareMemo(textSharing, draft)}
      />
      <IconButton
        icon="trash-outline"
        label="Delete memo"
        variant="danger"
        isDisabled={isEmpty}
        onPress={onDelete}
      />
      {isKeyboardVisible && (
        <IconButton icon="chevron-down" label="Hide keyboard" onPress={() => Keyboard.dismiss()} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.xl,
    paddingRight: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  status: { flex: 1, marginLeft: SPACING.sm },
}));
