import { type ReactNode, useEffect } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { IconIllustration } from '@/components/ui/IconIllustration';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ImportFailureView } from '@/components/vault/import/ImportFailureView';
import { ImportInstructions } from '@/components/vault/import/ImportInstructions';
import { ImportPreviewList } from '@/components/vault/import/ImportPreviewList';
import { useStoreState } from '@/hooks/useStoreState';
import type { ScreenProps } from '@/navigation/routes';
import { useServices } from '@/providers/ServicesContext';
import { formatCount } from '@/utils/formatCount';

export function VaultImportScreen({ navigation }: ScreenProps<'VaultImport'>): ReactNode {
  const { passwordImport } = useServices();
  const state = useStoreState(passwordImport.store, (importState) => importState);

  // A lock also unmounts this screen, so an unmount cleanup would discard a file being picked.
  useEffect(
    () => navigation.addListener('beforeRemove', passwordImport.resetImport),
    [navigation, passwordImport],
  );

  function renderContent(): ReactNode {
    switch (state.status) {
      case 'idle':
      case 'reading':
        return (
          <ImportInstructions
            isReading={state.status === 'reading'}
            onPickFile={passwordImport.pickFile}
          />
        );
      case 'failed':
        return <ImportFailureView failure={state.failure} onPickFile={passwordImport.pickFile} />;
      case 'preview':
      case 'importing':
        return <ImportPreviewList preview={state} />;
      case 'done':
        return (
          <EmptyState
            illustration={<IconIllustration icon="shield-checkmark" />}
            title={`${formatCount(state.importedCount, 'entry', 'entries')} imported`}
            message={`Now delete “${state.fileName}” wherever you saved it. It holds your passwords unencrypted.`}
            action={{ label: 'Done', onPress: navigation.goBack }}
          />
        );
    }
  }

  return (
    <Screen>
      <ScreenHeader title="Import passwords" onBack={navigation.goBack} />
      {renderContent()}
    </Screen>
  );
}
