import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { CAMERA_SCENES } from '@dev/fakes/createFakeCamera';
import { Section, SelectControl } from '@dev/panel/controls';
import type { PanelProps } from '@dev/panel/PanelProps';

const PERMISSIONS = ['requestable', 'granted', 'blocked'] as const;

export function CameraSection({ fakes }: PanelProps): ReactNode {
  const { store } = fakes.camera;
  const state = useStore(store);
  return (
    <Section title="Camera">
      <SelectControl
        label="Camera scene"
        options={CAMERA_SCENES}
        value={state.scene}
        onChange={(scene) => store.setState({ scene })}
      />
      <SelectControl
        label="Camera permission"
        options={PERMISSIONS}
        value={state.permission}
        onChange={(permission) => store.setState({ permission })}
      />
      <SelectControl
        label="Camera request result"
        options={PERMISSIONS}
        value={state.requestResult}
        onChange={(requestResult) => store.setState({ requestResult })}
      />
      <SelectControl
        label="Camera failure"
        options={['none', 'start', 'capture']}
        value={state.failure}
        onChange={(failure) => store.setState({ failure })}
      />
    </Section>
  );
}
