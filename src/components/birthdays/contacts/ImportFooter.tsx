import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { attemptUndoableWrite } from '@/components/ui/attemptAction';
import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/theme';
import { useSingleWrite } from '@/hooks/useSingleWrite';
import { useServices } from '@/providers/ServicesContext';
import type { ImportCandidate } from '@/utils/birthdays/planContactImport';
import { formatCount } from '@/utils/formatCount';

interface ImportFooterProps {
  selectedCandidates: ImportCandidate[];
}

export function ImportFooter({ selectedCandidates }: ImportFooterProps): ReactNode {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { contactImport, reminders } = useServices();
  const writeOnce = useSingleWrite();
  const isEmpty = selectedCandidates.length === 0;
  const countText = formatCount(selectedCandidates.length, 'birthday');

  function importSelection(): void {
    const write = (): (() => void) => contactImport.importBirthdays(selectedCandidates);
    if (!writeOnce(() => attemptUndoableWrite(`Imported ${countText}`, write))) return;
    void reminders.requestPermission();
    navigation.goBack();
  }

  return (
    <View style={[styles.footer, { paddingBottom: insets.bottom + SPACING.md }]}>
      <Button
        label={isEmpty ? 'Select who to import' : `Import ${countText}`}
        isDisabled={isEmpty}
        onPress={importSelection}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
