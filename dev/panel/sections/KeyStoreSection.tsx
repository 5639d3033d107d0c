import { vaultEntriesTable } from '@/database/tables/vault';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { CheckboxControl, Section, SelectControl } from '@dev/panel/controls';
import type { PanelProps } from '@dev/panel/PanelProps';

export function KeyStoreSection({ fakes: { keyStore }, sqlite }: PanelProps): ReactNode {
  const { store } = keyStore;
  const state = useStore(store);

  function corruptEntryRows(): void {
    sqlite
      .openDatabase()
      .update(vaultEntriesTable)
      .set({ cipher: new Uint8Array(64) })
      .run();
  }

  return (
    <Section title="Keystore">
      <SelectControl
        label="Device security"
        options={['biometric', 'screenLock', 'none']}
        value={state.deviceSecurity}
        onChange={(deviceSecurity) => store.setState({ deviceSecurity })}
      />
      <SelectControl
        label="Prompts"
        options={['ask', 'approve', 'cancel']}
        value={state.promptResponse}
        onChange={(promptResponse) => store.setState({ promptResponse })}
      />
      <CheckboxControl
        label="Keystore fails"
        isChecked={state.isFailing}
        onChange={(isFailing) => store.setState({ isFailing })}
      />
      <button onClick={keyStore.enrollFingerprint}>Enrol a fingerprint</button>
      <button onClick={keyStore.removeScreenLock}>Remove the screen lock</button>
      <button onClick={corruptEntryRows}>Corrupt the vault’s rows</button>
    </Section>
  );
}
