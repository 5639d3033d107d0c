import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AppTextInput } from '@/components/ui/AppTextInput';
import { attemptWrite } from '@/components/ui/attemptAction';
import { IconButton } from '@/components/ui/IconButton';
import { MAX_ITEM_NAME_LENGTH } from '@/constants/lists';
import { RADIUS, SPACING } from '@/constants/theme';
import { useServices } from '@/providers/ServicesContext';
import { createThemedStyles, useTheme } from '@/providers/ThemeProvider';
import type { List } from '@/schemas/lists';
import { parseItemLine } from '@/utils/lists/parseItemLine';

interface ItemEntryFieldProps {
  list: List;
  autoFocus: boolean;
}

export function ItemEntryField({ list, autoFocus }: ItemEntryFieldProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { listItems, adapters } = useServices();
  const [text, setText] = useState('');

  function addItem(): void {
    if (text.trim() === '') return;
    const item = parseItemLine(text, adapters.locale.decimalSeparator);
    if (attemptWrite(() => listItems.addItems(list.id, [item]))) setText('');
  }

  return (
    <View style={styles.field}>
      <AppTextInput
        aria-label="New item"
        placeholder="Add an item"
        placeholderTextColor={colors.textSecondaryOnHeaderField}
        value={text}
        maxLength={MAX_ITEM_NAME_LENGTH}
        autoFocus={autoFocus}
        submitBehavior="submit"
        onChangeText={setText}
        onSubmitEditing={addItem}
        style={styles.input}
      />
      <IconButton icon="arrow-up" label="Add item" variant="accent" onPress={addItem} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.headerField,
  },
  input: { flex: 1, paddingHorizontal: SPACING.lg, color: colors.textOnHeaderField },
}));
