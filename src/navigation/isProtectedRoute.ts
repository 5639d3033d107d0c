import type { RootStackParamList, TabParamList } from './routes';

const PROTECTED_ROUTE_NAMES: (keyof RootStackParamList | keyof TabParamList)[] = [
  'Vault',
  'VaultEntry',
  'VaultEntryEdit',
  'VaultHealth',
  'VaultImport',
  'Passphrase',
  'Backup',
];

/** The vault locks when the focused route is not a protected one. */
export function isProtectedRoute(routeName: string | undefined): boolean {
  return PROTECTED_ROUTE_NAMES.some((name) => name === routeName);
}
