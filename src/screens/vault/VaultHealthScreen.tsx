import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { GroupedList } from '@/components/ui/GroupedList';
import { Headline } from '@/components/ui/Headline';
import { Icon } from '@/components/ui/Icon';
import { IconIllustration } from '@/components/ui/IconIllustration';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { EntryIcon } from '@/components/vault/list/EntryIcon';
import { useFormatters } from '@/hooks/useFormatters';
import { useSortedEntries } from '@/hooks/vault/useSortedEntries';
import { useVaultHealth } from '@/hooks/vault/useVaultHealth';
import type { ScreenProps } from '@/navigation/routes';
import { formatCount } from '@/utils/formatCount';
import { EXPIRY_WARNING_DAYS, MIN_PASSWORD_LENGTH } from '@/utils/vault/checkVaultHealth';
import { describeVaultHealth, summarizeVaultHealth } from '@/utils/vault/describeVaultHealth';

export function VaultHealthScreen({ navigation }: ScreenProps<'VaultHealth'>): ReactNode {
  const formatters = useFormatters();
  const health = useVaultHealth(useSortedEntries());
  const groups = useMemo(() => describeVaultHealth(health, formatters), [health, formatters]);
  const { problemCount } = summarizeVaultHealth(health);
  return (
    <Screen>
      <ScreenHeader title="Health check" onBack={navigation.goBack}>
        <View>
          <Headline
            highlight={problemCount === 0 ? 'Nothing' : formatCount(problemCount, 'thing')}
            suffix=" to look at"
          />
          <AppText variant="caption" color="textSecondaryOnHeader">
            Checked on this phone, never online.
          </AppText>
        </View>
      </ScreenHeader>
      <GroupedList
        groups={groups}
        getKey={({ key }) => key}
        renderItem={({ entry, description }) => (
          <Row
            aria-label={`${entry.title}. ${description}`}
            title={entry.title}
            subtitle={description}
            leading={<EntryIcon entry={entry} />}
            trailing={<Icon name="chevron-forward" size={18} color="textSecondary" />}
            onPress={() => navigation.navigate('VaultEntry', { entryId: entry.id })}
          />
        )}
        emptyState={
          <EmptyState
            illustration={<IconIllustration icon="shield-checkmark" />}
            title="All clear"
            message={`No password is reused or under ${MIN_PASSWORD_LENGTH} characters, and no card expires in the next ${EXPIRY_WARNING_DAYS} days.`}
            action={{ label: 'Back to the vault', onPress: navigation.goBack }}
          />
        }
      />
    </Screen>
  );
}
