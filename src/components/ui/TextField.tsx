import { type ReactNode, useState } from 'react';
import { StyleSheet, type TextInputProps } from 'react-native';

import { FONT_FAMILIES, FONT_SIZES, SPACING } from '@/constants/theme';

import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { Field, FieldOutline, type FieldProps } from './Field';
import { RevealButton } from './RevealButton';

// Keeps a secret out of the keyboard's dictionary and the system's autofill store.
const SECRET_INPUT_PROPS: TextInputProps = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  importantForAutofill: 'no',
  smartInsertDelete: false,
  spellCheck: false,
  textContentType: 'none',
};

export interface TextFieldProps extends FieldProps, AppTextInputProps {
  /** Masks the text, adds a reveal button, and turns off autocorrect and autofill. */
  isSecret?: boolean;
  /** Turns off autocorrect and autofill without masking the text. */
  isPrivate?: boolean;
  prefix?: string;
  trailing?: ReactNode;
}

export function TextField({
  label,
  error,
  isErrorTextHidden,
  hint,
  containerStyle,
  isSecret = false,
  isPrivate = isSecret,
  prefix,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <Field
      label={label}
      error={error}
      isErrorTextHidden={isErrorTextHidden}
      hint={hint}
      containerStyle={containerStyle}
    >
      <FieldOutline isFocused={isFocused} hasError={Boolean(error)}>
        {prefix ? (
          <AppText color="textSecondary" style={styles.prefix}>
            {prefix}
          </AppText>
        ) : null}
        <AppTextInput
          aria-label={label}
          secureTextEntry={isSecret && !isRevealed}
          // Android keyboards may ignore autoCorrect, but do not learn from a password input type.
          keyboardType={isRevealed ? 'visible-password' : undefined}
          {...(isPrivate && SECRET_INPUT_PROPS)}
          {...inputProps}
          // Android reads a capitalisation flag as a numeric input type, so Hide would not mask.
          {...(isSecret && { autoCapitalize: 'none' })}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            isSecret && styles.secret,
            inputProps.multiline && styles.multiline,
            style,
          ]}
        />
        {isSecret && (
          <RevealButton fieldLabel={label} isRevealed={isRevealed} onChange={setIsRevealed} />
        )}
        {trailing}
      </FieldOutline>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, paddingHorizontal: 14, paddingVertical: SPACING.md },
  secret: { fontFamily: FONT_FAMILIES.monospace, fontSize: FONT_SIZES.body },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
  prefix: { marginLeft: 14, marginRight: -SPACING.sm },
});
