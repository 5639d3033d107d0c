import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { CONTROL_HEIGHT, RADIUS } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createThemedStyles } from '@/providers/ThemeProvider';

import { AppText } from './AppText';

export interface FieldProps {
  label: string;
  error?: string;
  /** For a narrow field, whose parent shows `error` in a wider `FieldError`. */
  isErrorTextHidden?: boolean;
  /** Shown under the field while there is no `error`. */
  hint?: string;
  containerStyle?: StyleProp<ViewStyle>;
}

/** A label above a control, and its error or hint below. */
export function Field({
  label,
  error,
  isErrorTextHidden = false,
  hint,
  containerStyle,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.field, containerStyle]}>
      <AppText variant="caption" font="medium" color="textSecondary">
        {label}
      </AppText>
      {children}
      {error && !isErrorTextHidden ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

interface FieldErrorProps {
  message: string;
}

export function FieldError({ message }: FieldErrorProps): ReactNode {
  useAnnouncement(message);
  return (
    <AppText role="alert" variant="caption" color="danger">
      {message}
    </AppText>
  );
}

interface FieldOutlineProps {
  isFocused?: boolean;
  hasError?: boolean;
  children: ReactNode;
}

export function FieldOutline({ isFocused, hasError, children }: FieldOutlineProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.outline, isFocused && styles.focused, hasError && styles.invalid]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  outline: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: CONTROL_HEIGHT,
    borderWidth: 1,
    borderRadius: RADIUS.field,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accentText, boxShadow: `0 0 0 1px ${colors.accentText}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
}));
