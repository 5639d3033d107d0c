import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { FakeKeyStore } from '@dev/fakes/createFakeKeyStore';

interface KeyStorePromptProps {
  keyStore: FakeKeyStore;
}

export function KeyStorePrompt({ keyStore }: KeyStorePromptProps): ReactNode {
  const { openPrompt } = useStore(keyStore.promptStore);
  if (!openPrompt) return null;
  return (
    <div className="system-prompt">
      <div role="dialog" aria-label="Simulated system prompt">
        <h2>
          {openPrompt.slotName === 'biometric'
            ? 'Touch the fingerprint sensor'
            : 'Enter your screen lock'}
        </h2>
        <p>Simulated system prompt</p>
        <button onClick={() => openPrompt.respond(false)}>Cancel</button>
        <button onClick={() => openPrompt.respond(true)}>Approve</button>
      </div>
    </div>
  );
}
