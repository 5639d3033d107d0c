import type { ReactElement } from 'react';

import { VaultGate } from '@/components/vault/lock/VaultGate';

interface ScreenLayoutProps {
  route: { name: string };
  children: ReactElement;
}

/** The layout of each route that needs an unlocked vault. */
export function renderVaultGate({ route, children }: ScreenLayoutProps): ReactElement {
  return <VaultGate hasBackButton={route.name !== 'Vault'}>{children}</VaultGate>;
}
