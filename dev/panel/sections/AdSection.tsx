import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { areVendorFakesEnabled, toggleVendorFakes } from '@dev/browser/vendorFakes';
import type { FakeAdSlot } from '@dev/fakes/createFakeAdSlot';
import { Section, SelectControl } from '@dev/panel/controls';

interface AdSectionProps {
  adSlot: FakeAdSlot;
}

export function AdSection({ adSlot }: AdSectionProps): ReactNode {
  const state = useStore(adSlot.store);
  return (
    <Section title="Ads" statusText={`${state.loadCount} requested`}>
      <SelectControl
        label="Ad loads"
        options={['fill', 'fail', 'slow']}
        value={state.loadResponse}
        onChange={(loadResponse) => adSlot.store.setState({ loadResponse })}
      />
      <button onClick={adSlot.emitFailure}>Fail the visible ad</button>
      <button onClick={toggleVendorFakes}>
        {areVendorFakesEnabled()
          ? 'Restart without ads and billing'
          : 'Restart with ads and billing'}
      </button>
    </Section>
  );
}
