import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { NotFoundView } from '@/components/ui/NotFoundView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { BankCardGraphic } from '@/components/vault/entry/BankCardGraphic';
import { DeleteEntryButton } from '@/components/vault/entry/DeleteEntryButton';
import { EntryDetails } from '@/components/vault/entry/EntryDetails';
import { EntryHealthBanner } from '@/components/vault/health/EntryHealthBanner';
import { useFormatters } from '@/hooks/useFormatters';
import { useVaultEntry } from '@/hooks/vault/useVaultEntry';
import type { ScreenProps } from '@/navigation/routes';
import { getCalendarDate } from '@/utils/calendarDate';

// Below this height, relative to the font scale, the card scrolls to leave room for the fields.
const MIN_HEIGHT_FOR_FIXED_CARD = 700;

export function VaultEntryScreen({ route, navigation }: ScreenProps<'VaultEntry'>): ReactNode {
  const entry = useVaultEntry(route.params.entryId);
  const { formatDate } = useFormatters();
  const { height, fontScale } = useWindowDimensions();
  if (!entry) return <NotFoundView subject="Entry" />;

  const card = entry.type === 'bank' && <BankCardGraphic entry={entry} />;
  const isCardFixed = height / fontScale >= MIN_HEIGHT_FOR_FIXED_CARD;
  const openEditor = (): void =>
    navigation.navigate('VaultEntryEdit', { entryId: entry.id, entryType: entry.type });
  return (
    <Screen>
      <ScreenHeader
        title={
          <AppText role="heading" variant="title" color="textOnHeader" numberOfLines={2}>
            {entry.title}
          </AppText>
        }
        onBack={navigation.goBack}
        actions={
          <IconButton icon="create-outline" label="Edit" variant="accent" onPress={openEditor} />
        }
      >
        {isCardFixed && card}
      </ScreenHeader>
      <ScreenScrollView>
        {!isCardFixed && card}
        <EntryHealthBanner entry={entry} />
        <EntryDetails entry={entry} onEdit={openEditor} />
        <AppText variant="caption" color="textSecondary" align="center">
          Last changed {formatDate(getCalendarDate(new Date(entry.updatedAt)), 'monthDayYear')}
        </AppText>
        <DeleteEntryButton entry={entry} onDeleted={navigation.goBack} />
      </ScreenScrollView>
    </Screen>
  );
}
