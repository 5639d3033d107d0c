import type { IconName } from '@/components/ui/Icon';
import type { ScanField } from '@/utils/vault/scan/ScanCandidate';

export const SCAN_FIELD_LABELS: Record<ScanField, { label: string; icon: IconName }> = {
  cardNumber: { label: 'Card number', icon: 'card' },
  expiry: { label: 'Expiry', icon: 'calendar' },
  iban: { label: 'IBAN', icon: 'globe' },
  accountNumber: { label: 'Account number', icon: 'wallet' },
  sortOrRouting: { label: 'Sort or routing', icon: 'git-branch' },
  holder: { label: 'Holder', icon: 'person' },
  bankName: { label: 'Bank name', icon: 'business' },
};
