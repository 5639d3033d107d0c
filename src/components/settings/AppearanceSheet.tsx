import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { attemptWrite } from '@/components/ui/attemptAction';
import { Button } from '@/components/ui/Button';
import { CheckCircle } from '@/components/ui/CheckCircle';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { APPEARANCE_LABELS, APPEARANCES } from '@/constants/settings';
import { SPACING } from '@/constants/theme';
import { useStoreState } from '@/hooks/useStoreState';
import { useServices } from '@/providers/ServicesContext';

import { AppearanceThumbnail } from './AppearanceThumbnail';

interface AppearanceSheetProps {
  onClose: () => void;
}

export function AppearanceSheet({ onClose }: AppearanceSheetProps): ReactNode {
  const { preferences } = useServices();
  const savedAppearance = useStoreState(preferences.store, (state) => state.appearance);
  return (
    <Sheet
      title="Appearance"
      subtitle="System follows your phone’s light or dark setting."
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <View role="radiogroup" style={styles.options}>
        {APPEARANCES.map((appearance) => (
          <Touchable
            key={appearance}
            role="radio"
            aria-label={APPEARANCE_LABELS[appearance]}
            aria-checked={appearance === savedAppearance}
            onPress={() => attemptWrite(() => preferences.updatePreferences({ appearance }))}
            style={styles.option}
          >
            <AppearanceThumbnail
              appearance={appearance}
              isSelected={appearance === savedAppearance}
            />
            <AppText font="medium" numberOfLines={1} adjustsFontSizeToFit>
              {APPEARANCE_LABELS[appearance]}
            </AppText>
            <CheckCircle isChecked={appearance === savedAppearance} />
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', paddingVertical: SPACING.sm },
  option: { flex: 1, alignItems: 'center', gap: SPACING.sm },
});
