import type { ReactNode, Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import { FONT_FAMILIES, FONT_SIZES, MIN_TOUCH_SIZE } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/providers/ThemeProvider';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A text input with the theme's font and colours, and no frame. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps): ReactNode {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      // iOS ignores cursorColor. On Android this prop would make the selection opaque.
      selectionColor={Platform.select({ ios: colors.accent })}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={2}
      {...inputProps}
      style={[styles.input, style]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    color: colors.text,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: FONT_SIZES.rowTitle,
  },
}));
