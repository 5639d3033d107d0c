import type { ReactNode, Ref } from 'react';
import { FlatList, type FlatListProps, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';

// The default of 21 keeps ten screens of rows mounted in each direction.
const WINDOW_SIZE_IN_SCREENS = 5;

/** The virtualised body of a screen. */
export function ScreenList<Item>({
  contentContainerStyle,
  ...listProps
}: FlatListProps<Item> & { ref?: Ref<FlatList<Item>> }): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <FlatList
      windowSize={WINDOW_SIZE_IN_SCREENS}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...listProps}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: insets.bottom + SPACING.xxxl },
        contentContainerStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, padding: SPACING.lg } });
