import { createStore } from 'zustand/vanilla';

import type { KeySlotName } from '@/interfaces/KeyStore';
import type { ReadableStore } from '@/services/createLazyStore';
import type { ServiceContext } from '@/services/ServiceContext';

import type { DraftStorage } from './createDraftStorage';
import type { VaultSession } from './createVaultSession';
import {
  createKeyForNewVault,
  createKeyFromRecoveryBlock,
  type DataKeySourceResult,
  getKeyFromKeyStore,
  type InitialContent,
  type UnlockAttempt,
} from './dataKeySources';

const LOCK_TIMEOUT_MS = 60_000;

/**
 * `failed` means that no key slot gave the data key, permanently or transiently. `error` means
 * that the database or a device call threw. A lock during the attempt gives `cancelled`.
 */
export type UnlockStatus =
  'success' | 'cancelled' | 'noScreenLock' | 'wrongPassphrase' | 'failed' | 'error';

interface UnlockResult {
  status: UnlockStatus;
}

type DataKeySource = (attempt: UnlockAttempt) => Promise<DataKeySourceResult>;

type LockReason = 'user' | 'navigation' | 'timeout';

interface LockState {
  isUnlocking: boolean;
  /** The latest failure of `unlock`. A cancelled prompt or a failed recovery leaves it as it is. */
  unlockFailure: 'failed' | 'error' | null;
  /** True when the next protected screen to have focus should prompt by itself. */
  isPromptDue: boolean;
  /** Null while the app is in the foreground. */
  backgroundSinceMs: number | null;
}

/** The asynchronous operations never reject. One runs at a time, until it ends or `lock` aborts it. */
export interface LockOperations {
  lockStore: ReadableStore<LockState>;
  unlock: (preferredSlot?: KeySlotName) => Promise<UnlockResult>;
  /** Re-encrypts the recovery block's entries under a new data key, and unlocks. */
  recoverWithPassphrase: (passphrase: string) => Promise<UnlockResult>;
  /** Erases a locked vault and unlocks a new one. Call it only after the user confirms. */
  createNewVault: (initialContent?: InitialContent) => Promise<UnlockResult>;
  lock: (reason?: LockReason) => void;
  /** `listener` runs after each call of `lock`, also when the vault was locked already. */
  subscribeToLock: (listener: (reason: LockReason) => void) => void;
}

export function createLockOperations(
  context: ServiceContext,
  session: VaultSession,
  drafts: DraftStorage,
): LockOperations {
  const { keyStore, appLifecycle } = context;
  const lockStore = createStore<LockState>(() => ({
    isUnlocking: false,
    unlockFailure: null,
    isPromptDue: true,
    backgroundSinceMs: null,
  }));

  const lockListeners: ((reason: LockReason) => void)[] = [];

  async function openSessionFrom(
    getDataKey: DataKeySource,
    isAborted: () => boolean,
  ): Promise<UnlockStatus> {
    const security = await keyStore.getDeviceSecurity();
    if (security === 'none') return 'noScreenLock';
    const result = await getDataKey({ hasBiometrics: security === 'biometric', isAborted });
    if (result.status !== 'success') return result.status;
    if (isAborted()) {
      result.dataKey.fill(0);
      return 'cancelled';
    }
    session.openSession(result.dataKey, drafts.readDrafts);
    return 'success';
  }

  async function runUnlock(getDataKey: DataKeySource): Promise<UnlockResult> {
    if (session.store.getState().isUnlocked) return { status: 'success' };
    if (lockStore.getState().isUnlocking) return { status: 'cancelled' };
    lockStore.setState({ isUnlocking: true, isPromptDue: false });
    const isAborted = session.createAbortCheck();
    const status = await openSessionFrom(getDataKey, isAborted).catch(() => 'error' as const);
    if (isAborted()) return { status: 'cancelled' };
    lockStore.setState({ isUnlocking: false });
    if (status === 'success') lockStore.setState({ unlockFailure: null });
    return { status };
  }

  async function unlockVault(preferredSlot: KeySlotName = 'biometric'): Promise<UnlockResult> {
    const { status } = await runUnlock((attempt) =>
      getKeyFromKeyStore(context, attempt, preferredSlot),
    );
    if (status === 'failed' || status === 'error') lockStore.setState({ unlockFailure: status });
    return { status };
  }

  function lockVault(reason: LockReason = 'user'): void {
    const wasUnlocked = session.store.getState().isUnlocked;
    drafts.persistDrafts();
    session.closeSession();
    // An aborted attempt must not block the next one: an Android prompt may never settle.
    lockStore.setState({ isUnlocking: false });
    if (reason === 'navigation' || (reason === 'timeout' && wasUnlocked)) {
      lockStore.setState({ isPromptDue: true, unlockFailure: null });
    }
    for (const listener of lockListeners) listener(reason);
  }

  appLifecycle.subscribe('background', () => {
    lockStore.setState({ backgroundSinceMs: Date.now() });
    // The system can end a background process without further notice.
    drafts.persistDrafts();
  });

  // Android pauses JS timers in the background, so the timeout compares timestamps on resume.
  appLifecycle.subscribe('resume', () => {
    const { backgroundSinceMs } = lockStore.getState();
    if (backgroundSinceMs === null) return;
    const elapsedMs = Date.now() - backgroundSinceMs;
    if (elapsedMs < 0 || elapsedMs >= LOCK_TIMEOUT_MS) lockVault('timeout');
    lockStore.setState({ backgroundSinceMs: null });
  });

  return {
    lockStore,
    lock: lockVault,
    subscribeToLock: (listener) => void lockListeners.push(listener),
    unlock: unlockVault,
    recoverWithPassphrase: (passphrase) =>
      runUnlock((attempt) => createKeyFromRecoveryBlock(context, attempt, passphrase)),
    createNewVault: (initialContent) =>
      runUnlock((attempt) => createKeyForNewVault(context, attempt, initialContent)),
  };
}
