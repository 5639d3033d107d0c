import { formatCount } from '@/utils/formatCount';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { resetAllExceptDrive } from '@dev/browser/connectBackupFakes';
import { DRIVE_CONDITIONS } from '@dev/fakes/createFakeDriveStore';
import { Section, SelectControl } from '@dev/panel/controls';
import type { PanelProps } from '@dev/panel/PanelProps';

export function DriveSection({ fakes: { driveStore } }: PanelProps): ReactNode {
  const { store } = driveStore;
  const state = useStore(store);
  return (
    <Section title="Drive" statusText={formatCount(Object.keys(state.files).length, 'file')}>
      <SelectControl
        label="Drive condition"
        options={DRIVE_CONDITIONS}
        value={state.condition}
        onChange={(condition) => store.setState({ condition })}
      />
      <SelectControl
        label="Directory picker"
        options={['drive', 'phoneStorage', 'cancel']}
        value={state.pickerResponse}
        onChange={(pickerResponse) => store.setState({ pickerResponse })}
      />
      <button onClick={resetAllExceptDrive}>New phone, same drive</button>
    </Section>
  );
}
