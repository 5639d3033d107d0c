import type { ReactNode } from 'react';

import { useStoreState } from '@/hooks/useStoreState';
import { useServices } from '@/providers/ServicesContext';

import { VaultLockView } from './VaultLockView';

interface VaultGateProps {
  hasBackButton: boolean;
  children: ReactNode;
}

/** Mounts `children` only while the vault is unlocked. */
export function VaultGate({ hasBackButton, children }: VaultGateProps): ReactNode {
  const isUnlocked = useStoreState(useServices().vault.store, (state) => state.isUnlocked);
  return isUnlocked ? children : <VaultLockView hasBackButton={hasBackButton} />;
}
