import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { PasswordText } from '@/components/vault/entry/PasswordText';
import { StrengthMeter } from '@/components/vault/passphrase/StrengthMeter';
import { RADIUS, SPACING } from '@/constants/theme';
import { useServices } from '@/providers/ServicesContext';
import { createThemedStyles } from '@/providers/ThemeProvider';
import { generatePassword, type PasswordOptions } from '@/utils/vault/generatePassword';

import { CharacterClassField } from './CharacterClassField';
import { LengthField } from './LengthField';

const DEFAULT_OPTIONS: PasswordOptions = {
  length: 20,
  characterClasses: ['uppercase', 'lowercase', 'digits', 'symbols'],
};

interface PasswordGeneratorSheetProps {
  onConfirm: (password: string) => void;
  onClose: () => void;
}

export function PasswordGeneratorSheet({
  onConfirm,
  onClose,
}: PasswordGeneratorSheetProps): ReactNode {
  const styles = useStyles();
  const { getRandomBytes } = useServices().adapters.cryptoProvider;
  const [options, setOptions] = useState(DEFAULT_OPTIONS);
  const [password, setPassword] = useState(() => generatePassword(options, getRandomBytes));

  function regeneratePassword(changes?: Partial<PasswordOptions>): void {
    const nextOptions = { ...options, ...changes };
    setOptions(nextOptions);
    setPassword(generatePassword(nextOptions, getRandomBytes));
  }

  return (
    <Sheet
      title="New password"
      headerAction={
        <IconButton icon="refresh" label="Generate another" onPress={regeneratePassword} />
      }
      footer={<Button label="Use this password" onPress={() => onConfirm(password)} />}
      onClose={onClose}
    >
      <View style={styles.preview}>
        <PasswordText password={password} variant="title" align="center" />
      </View>
      <StrengthMeter password={password} />
      <LengthField length={options.length} onChange={(length) => regeneratePassword({ length })} />
      <CharacterClassField
        selectedClasses={options.characterClasses}
        onChange={(characterClasses) => regeneratePassword({ characterClasses })}
      />
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preview: {
    justifyContent: 'center',
    minHeight: 88,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.background,
  },
}));
