import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { attemptUndoableWrite } from '@/components/ui/attemptAction';
import { Button } from '@/components/ui/Button';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useSingleWrite } from '@/hooks/useSingleWrite';
import { useServices } from '@/providers/ServicesContext';
import type { ImportCandidate } from '@/utils/birthdays/planContactImport';
import { formatCount } from '@/utils/formatCount';
import { waitForRender } from '@/utils/waitForRender';

interface ImportFooterProps {
  selectedCandidates: ImportCandidate[];
}

export function ImportFooter({ selectedCandidates }: ImportFooterProps): ReactNode {
  const navigation = useNavigation();
  const { contactImport, reminders } = useServices();
  const writeOnce = useSingleWrite();
  const { isRunning, runTask } = useExclusiveTask();
  const isEmpty = selectedCandidates.length === 0;
  const countText = formatCount(selectedCandidates.length, 'birthday');

  async function importSelection(): Promise<void> {
    await waitForRender();
    const write = (): (() => void) => contactImport.importBirthdays(selectedCandidates);
    if (!writeOnce(() => attemptUndoableWrite(`Imported ${countText}`, write))) return;
    void reminders.requestPermission();
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <ScreenFooter>
      <Button
        label={isEmpty ? 'Select who to import' : `Import ${countText}`}
        isDisabled={isEmpty}
        isBusy={isRunning}
        onPress={() => void runTask(importSelection)}
      />
    </ScreenFooter>
  );
}
