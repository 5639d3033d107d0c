import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { attemptWrite } from '@/components/ui/attemptAction';
import { ClockTimePicker } from '@/components/ui/ClockTimePicker';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { showToast } from '@/components/ui/showToast';
import { APPEARANCE_LABELS } from '@/constants/settings';
import { useUpcomingRequests } from '@/hooks/settings/useUpcomingRequests';
import { useFormatters } from '@/hooks/useFormatters';
import { useStoreState } from '@/hooks/useStoreState';
import { useServices } from '@/providers/ServicesContext';

import { AppearanceSheet } from './AppearanceSheet';
import { CurrencySheet } from './CurrencySheet';

type EditorName = 'currency' | 'reminderTime' | 'appearance';

export function PreferenceGroup(): ReactNode {
  const navigation = useNavigation();
  const { preferences } = useServices();
  const { appearance, defaultReminderTime } = useStoreState(preferences.store, (state) => state);
  const { currencySymbol, formatNumber, formatTime } = useFormatters();
  const reminderCount = useUpcomingRequests().length;
  const [openEditor, setOpenEditor] = useState<EditorName | null>(null);
  const closeEditor = (): void => setOpenEditor(null);

  function saveReminderTime(clockTime: string): void {
    if (!attemptWrite(() => preferences.updatePreferences({ defaultReminderTime: clockTime })))
      return;
    showToast({ message: 'Saved. Reminders you’ve already set keep their time.' });
  }

  return (
    <>
      <RowGroup>
        <SettingsRow
          icon="cash"
          title="Currency symbol"
          value={currencySymbol}
          onPress={() => setOpenEditor('currency')}
        />
        <SettingsRow
          icon="alarm"
          title="Default reminder time"
          value={formatTime(defaultReminderTime)}
          onPress={() => setOpenEditor('reminderTime')}
        />
        <SettingsRow
          icon="notifications"
          title="Upcoming reminders"
          value={reminderCount > 0 ? formatNumber(reminderCount) : 'None'}
          onPress={() => navigation.navigate('UpcomingReminders')}
        />
        <SettingsRow
          icon="contrast"
          title="Appearance"
          value={APPEARANCE_LABELS[appearance]}
          onPress={() => setOpenEditor('appearance')}
        />
      </RowGroup>
      {openEditor === 'currency' && <CurrencySheet onClose={closeEditor} />}
      {openEditor === 'reminderTime' && (
        <ClockTimePicker
          clockTime={defaultReminderTime}
          onChange={saveReminderTime}
          onClose={closeEditor}
        />
      )}
      {openEditor === 'appearance' && <AppearanceSheet onClose={closeEditor} />}
    </>
  );
}
