import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { HighlightCard } from '@/components/ui/HighlightCard';
import { useStoreState } from '@/hooks/useStoreState';
import { useServices } from '@/providers/ServicesContext';

import { PassphraseOfferDialog } from './PassphraseOfferDialog';

/**
 * A card that stays until a passphrase is set, and a dialog after the first entry is saved. Mount
 * it in an empty vault too, so that it detects the first entry.
 */
export function PassphraseReminder(): ReactNode {
  const navigation = useNavigation();
  const { vault } = useServices();
  const hasPassphrase = useStoreState(vault.store, (state) => state.hasPassphrase);
  const isVaultEmpty = useStoreState(vault.store, (state) => state.entries.length === 0);
  const [isOfferDue, setIsOfferDue] = useState(isVaultEmpty);

  function openPassphraseScreen(): void {
    setIsOfferDue(false);
    navigation.navigate('Passphrase');
  }

  if (hasPassphrase || isVaultEmpty) return null;
  return (
    <>
      <HighlightCard
        icon="key"
        iconColor="warningOnHeader"
        title="Set a recovery passphrase"
        subtitle="Your way back in if the key is lost"
        onPress={openPassphraseScreen}
      />
      {isOfferDue && (
        <PassphraseOfferDialog
          onAccept={openPassphraseScreen}
          onDecline={() => setIsOfferDue(false)}
        />
      )}
    </>
  );
}
