import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { DiscardChangesDialog } from '@/components/ui/DiscardChangesDialog';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { VAULT_ENTRY_TYPE_DETAILS } from '@/constants/vaultEntryTypes';
import { useStoreState } from '@/hooks/useStoreState';
import { useServices } from '@/providers/ServicesContext';
import type { VaultDraft } from '@/schemas/vault';

/** Offers each form that was left unsaved. */
export function DraftRows(): ReactNode {
  const drafts = useStoreState(useServices().vault.store, (state) => state.drafts);
  if (drafts.length === 0) return null;
  return (
    <RowGroup>
      {drafts.map((draft) => (
        <DraftRow key={draft.entryId ?? draft.values.type} draft={draft} />
      ))}
    </RowGroup>
  );
}

interface DraftRowProps {
  draft: VaultDraft;
}

function DraftRow({ draft }: DraftRowProps): ReactNode {
  const navigation = useNavigation();
  const { vault } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const { entryId, values } = draft;
  const title = entryId
    ? 'Unsaved changes'
    : `Unsaved ${VAULT_ENTRY_TYPE_DETAILS[values.type].noun}`;
  const entryTitle = values.title.trim() || 'No title yet';
  return (
    <>
      <Row
        aria-label={`${title}: ${entryTitle}`}
        title={title}
        subtitle={entryTitle}
        leading={<IconTile icon="pencil" tint="amber" />}
        action={
          <IconButton
            icon="close"
            label={`Discard draft: ${entryTitle}`}
            onPress={() => setIsConfirming(true)}
          />
        }
        onPress={() =>
          navigation.navigate('VaultEntryEdit', {
            entryType: values.type,
            entryId: entryId ?? undefined,
          })
        }
      />
      {isConfirming && (
        <DiscardChangesDialog
          onDiscard={() => vault.discardDraft(draft)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
