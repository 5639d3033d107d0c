import type { ReadableStore } from '@/services/createLazyStore';
import type { ServiceContext } from '@/services/ServiceContext';

import { createDraftStorage, type DraftStorage } from './createDraftStorage';
import { createEntryOperations, type EntryOperations } from './createEntryOperations';
import { createLockOperations, type LockOperations } from './createLockOperations';
import { createRecoveryOperations, type RecoveryOperations } from './createRecoveryOperations';
import { createVaultSession, type VaultState } from './createVaultSession';
import { hasCurrentRecoveryBlock } from './recoveryBlock';

export interface VaultService
  extends
    LockOperations,
    EntryOperations,
    RecoveryOperations,
    Pick<DraftStorage, 'setDraft' | 'discardDraft'> {
  store: ReadableStore<VaultState>;
  /** Locks without writing anything. Call it after other code has replaced the vault's tables. */
  invalidateState: () => void;
}

export function createVaultService(context: ServiceContext): VaultService {
  const session = createVaultSession(context);
  const drafts = createDraftStorage(context, session);
  return {
    store: session.store,
    setDraft: drafts.setDraft,
    discardDraft: drafts.discardDraft,
    ...createLockOperations(context, session, drafts),
    ...createEntryOperations(context, session),
    ...createRecoveryOperations(context, session),
    invalidateState() {
      session.closeSession();
      session.store.setState({ hasPassphrase: hasCurrentRecoveryBlock(context.database) });
    },
  };
}
