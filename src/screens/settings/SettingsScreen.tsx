import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { BackupSettingsGroup } from '@/components/backup/BackupSettingsGroup';
import { BackupStatusCard } from '@/components/backup/BackupStatusCard';
import { PreferenceGroup } from '@/components/settings/PreferenceGroup';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { EntitlementCheckBanner } from '@/components/upgrade/EntitlementCheckBanner';
import { UpgradeCard } from '@/components/upgrade/UpgradeCard';
import { useServices } from '@/providers/ServicesContext';

export function SettingsScreen(): ReactNode {
  const navigation = useNavigation();
  const { appVersion } = useServices().adapters;
  return (
    <Screen>
      <ScreenHeader title="Settings">
        <BackupStatusCard />
      </ScreenHeader>
      <ScreenScrollView>
        <BackupSettingsGroup />
        <PreferenceGroup />
        <UpgradeCard />
        <EntitlementCheckBanner />
        <RowGroup>
          <SettingsRow
            icon="information-circle"
            title="About and privacy"
            value={appVersion}
            onPress={() => navigation.navigate('About')}
          />
        </RowGroup>
      </ScreenScrollView>
    </Screen>
  );
}
