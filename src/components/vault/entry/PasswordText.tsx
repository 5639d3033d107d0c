import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/providers/ThemeProvider';

const CHARACTER_RUN_PATTERN = /\d+|[\p{L}\p{M}]+|[^\d\p{L}]+/gu;
// An imported password can be a whole key file, for which one element per run is too slow.
const MAX_COLORED_LENGTH = 256;

interface PasswordTextProps {
  password: string;
  variant?: 'title';
  align?: 'center';
}

function getRunColor(characterRun: string): ColorName {
  if (/\p{L}/u.test(characterRun)) return 'text';
  return /\d/.test(characterRun) ? 'infoText' : 'danger';
}

/** Colours digits and symbols, so that they are not mistaken for letters. */
export function PasswordText({ password, ...textProps }: PasswordTextProps): ReactNode {
  const { colors } = useTheme();
  const characterRuns =
    password.length > MAX_COLORED_LENGTH ? [password] : password.match(CHARACTER_RUN_PATTERN);
  return (
    <AppText font="monospace" {...textProps}>
      {characterRuns?.map((characterRun, index) => (
        <Text key={index} style={{ color: colors[getRunColor(characterRun)] }}>
          {characterRun}
        </Text>
      ))}
    </AppText>
  );
}
