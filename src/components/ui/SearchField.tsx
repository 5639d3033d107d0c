import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CONTROL_HEIGHT, FONT_SIZES, RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/providers/ThemeProvider';

import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  label: string;
  query: string;
  autoFocus?: boolean;
  onChangeQuery: (query: string) => void;
}

/** A search input for the screen header. */
export function SearchField({
  label,
  query,
  autoFocus,
  onChangeQuery,
}: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.field}>
      <Icon name="search" size={20} color="textSecondaryOnHeader" />
      <AppTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondaryOnHeader}
        value={query}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        onChangeText={onChangeQuery}
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          variant="plainOnHeader"
          onPress={() => onChangeQuery('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: CONTROL_HEIGHT,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.headerControl,
  },
  input: { flex: 1, color: colors.textOnHeader, fontSize: FONT_SIZES.body },
}));
