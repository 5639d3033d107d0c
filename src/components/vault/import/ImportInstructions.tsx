import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SPACING } from '@/constants/theme';

const STEPS = [
  {
    icon: 'share',
    tint: 'violet',
    title: 'Export a CSV file',
    text: 'From Chrome, Edge, Firefox, Apple Passwords, 1Password, Bitwarden, LastPass or KeePassXC.',
  },
  {
    icon: 'eye',
    tint: 'green',
    title: 'Check what’s in it',
    text: 'The file is read on this phone. Nothing is added until you say so.',
  },
  {
    icon: 'trash',
    tint: 'amber',
    title: 'Delete the file',
    text: 'An export isn’t encrypted, so don’t leave it lying around.',
  },
] as const;

interface ImportInstructionsProps {
  isReading: boolean;
  onPickFile: () => void;
}

export function ImportInstructions({ isReading, onPickFile }: ImportInstructionsProps): ReactNode {
  return (
    <>
      <ScreenScrollView>
        <SectionTitle title="Move in, in three steps" />
        <RowGroup>
          {STEPS.map(({ icon, tint, title, text }) => (
            <View key={title} style={styles.step}>
              <IconTile icon={icon} tint={tint} />
              <View style={styles.text}>
                <AppText variant="rowTitle">{title}</AppText>
                <AppText variant="caption" color="textSecondary">
                  {text}
                </AppText>
              </View>
            </View>
          ))}
        </RowGroup>
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={isReading ? 'Reading the file…' : 'Choose a file'}
          icon="document-text-outline"
          isBusy={isReading}
          onPress={onPickFile}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
  text: { flex: 1 },
});
