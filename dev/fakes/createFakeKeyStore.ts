import type {
  DeviceSecurity,
  KeySlot,
  KeySlotName,
  KeyStore,
  KeyWriteResult,
} from '@/interfaces/KeyStore';
import { createStore, type StoreApi } from 'zustand/vanilla';

interface FakeKeyStoreState {
  deviceSecurity: DeviceSecurity;
  /** Base64 keys by slot and alias. */
  keys: Record<KeySlotName, Record<string, string | undefined>>;
  /** `ask` keeps each prompt open until `openPrompt.respond` is called. */
  promptResponse: 'ask' | 'approve' | 'cancel';
  isFailing: boolean;
}

interface PromptState {
  openPrompt: { slotName: KeySlotName; respond: (isApproved: boolean) => void } | null;
  /** The slot of each prompt so far. */
  promptHistory: KeySlotName[];
}

export interface FakeKeyStore extends KeyStore {
  store: StoreApi<FakeKeyStoreState>;
  promptStore: StoreApi<PromptState>;
  /** Invalidates the biometric keys. */
  enrollFingerprint: () => void;
  /** Invalidates all keys. */
  removeScreenLock: () => void;
}

/** Follows Android, where every write prompts and a lost biometric key fails without a prompt. */
export function createFakeKeyStore(): FakeKeyStore {
  const store = createStore<FakeKeyStoreState>(() => ({
    deviceSecurity: 'biometric',
    keys: { biometric: {}, screenLock: {} },
    promptResponse: 'approve',
    isFailing: false,
  }));
  const promptStore = createStore<PromptState>(() => ({ openPrompt: null, promptHistory: [] }));

  async function showPrompt(slotName: KeySlotName): Promise<boolean> {
    promptStore.setState(({ promptHistory }) => ({ promptHistory: [...promptHistory, slotName] }));
    const { promptResponse } = store.getState();
    if (promptResponse !== 'ask') return promptResponse === 'approve';
    const isApproved = await new Promise<boolean>((respond) =>
      promptStore.setState({ openPrompt: { slotName, respond } }),
    );
    promptStore.setState({ openPrompt: null });
    return isApproved;
  }

  async function authenticateUser(slotName: KeySlotName): Promise<KeyWriteResult> {
    const { deviceSecurity, isFailing } = store.getState();
    const isSlotAvailable = deviceSecurity === 'biometric' || deviceSecurity === slotName;
    if (!isSlotAvailable || isFailing || promptStore.getState().openPrompt)
      return { status: 'failed' };
    return { status: (await showPrompt(slotName)) ? 'success' : 'cancelled' };
  }

  function createSlot(slotName: KeySlotName): KeySlot {
    function setKey(alias: string, base64Key: string | undefined): void {
      store.setState(({ keys }) => ({
        keys: { ...keys, [slotName]: { ...keys[slotName], [alias]: base64Key } },
      }));
    }

    return {
      async readKey(alias) {
        const base64Key = store.getState().keys[slotName][alias];
        if (!base64Key && slotName === 'biometric') return { status: 'failed' };
        const result = await authenticateUser(slotName);
        if (result.status !== 'success') return result;
        return base64Key ? { status: 'success', base64Key } : { status: 'failed' };
      },
      async writeKey(alias, base64Key) {
        const result = await authenticateUser(slotName);
        if (result.status === 'success') setKey(alias, base64Key);
        return result;
      },
      deleteKey: async (alias) => setKey(alias, undefined),
    };
  }

  return {
    store,
    promptStore,
    getDeviceSecurity: async () => store.getState().deviceSecurity,
    slots: { biometric: createSlot('biometric'), screenLock: createSlot('screenLock') },
    enrollFingerprint: () =>
      store.setState(({ keys }) => ({
        deviceSecurity: 'biometric',
        keys: { ...keys, biometric: {} },
      })),
    removeScreenLock: () =>
      store.setState({ deviceSecurity: 'none', keys: { biometric: {}, screenLock: {} } }),
  };
}
