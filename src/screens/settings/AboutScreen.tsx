import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PrivacySection } from '@/components/settings/PrivacySection';
import {
  LOCAL_DATA_STATEMENTS,
  OUTGOING_DATA_STATEMENTS,
} from '@/components/settings/privacyStatements';
import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Wordmark } from '@/components/ui/Wordmark';
import { SPACING } from '@/constants/theme';
import type { ScreenProps } from '@/navigation/routes';
import { useServices } from '@/providers/ServicesContext';

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactNode {
  const { adapters } = useServices();
  const outgoingStatements = OUTGOING_DATA_STATEMENTS.filter(
    ({ requiredAdapter }) => !requiredAdapter || adapters[requiredAdapter] !== null,
  );
  return (
    <Screen>
      <ScreenHeader title="About and privacy" onBack={navigation.goBack}>
        <View style={styles.versionRow}>
          <Wordmark />
          <AppText color="textSecondaryOnHeader">Version {adapters.appVersion}</AppText>
        </View>
      </ScreenHeader>
      <ScreenScrollView>
        <PrivacySection
          title="What stays on your phone"
          tint="green"
          statements={LOCAL_DATA_STATEMENTS}
        />
        <PrivacySection
          title="What leaves your phone"
          tint="violet"
          statements={outgoingStatements}
        />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  versionRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
});
