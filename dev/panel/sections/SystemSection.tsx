import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Section } from '@dev/panel/controls';
import type { PanelProps } from '@dev/panel/PanelProps';

export function SystemSection({ fakes }: PanelProps): ReactNode {
  const latestCalls = useStore(fakes.latestCalls);
  return (
    <Section title="System">
      <button onClick={() => fakes.appLifecycle.emitEvent('background')}>Go to background</button>
      <button onClick={() => fakes.appLifecycle.emitEvent('resume')}>Resume</button>
      <p>The Escape key closes a sheet, as Android’s back action does.</p>
      <ul aria-label="Latest system calls">
        {Object.entries(latestCalls).map(([name, value]) => (
          <li key={name}>
            <b>{name}</b> {JSON.stringify(value)}
          </li>
        ))}
      </ul>
    </Section>
  );
}
