import type { ReactNode } from 'react';

import { attemptWrite } from '@/components/ui/attemptAction';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useStoreState } from '@/hooks/useStoreState';
import { useServices } from '@/providers/ServicesContext';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function SettingsScreen(): ReactNode {
  const { preferences } = useServices();
  const appearance = useStoreState(preferences.store, (state) => state.appearance);
  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScreenScrollView>
        <SectionTitle title="Appearance" />
        <SegmentedControl
          options={APPEARANCE_OPTIONS}
          value={appearance}
          onChange={(value) =>
            attemptWrite(() => preferences.updatePreferences({ appearance: value }))
          }
        />
      </ScreenScrollView>
    </Screen>
  );
}
