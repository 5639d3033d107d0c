import type { IconName } from '@/components/ui/Icon';

export interface PrivacyStatement {
  icon: IconName;
  subject: string;
  description: string;
  /** The statement is shown only when this adapter is not null. */
  requiredAdapter?: 'adSlot' | 'billing';
}

export const LOCAL_DATA_STATEMENTS: PrivacyStatement[] = [
  {
    icon: 'phone-portrait',
    subject: 'Lists, birthdays and notes',
    description: 'They’re saved on this phone. There’s no account and no Tuckbox server.',
  },
  {
    icon: 'lock-closed',
    subject: 'Your vault',
    description:
      'It’s encrypted, and opens only with your fingerprint, face, screen lock or recovery passphrase.',
  },
  {
    icon: 'scan',
    subject: 'Scans',
    description: 'The text is read on the phone. Tuckbox keeps no copy of the photo.',
  },
  {
    icon: 'people',
    subject: 'Contacts',
    description: 'Tuckbox reads names and birthdays, and only when you import them.',
  },
];

export const OUTGOING_DATA_STATEMENTS: PrivacyStatement[] = [
  {
    icon: 'cloud-upload',
    subject: 'Backups you make',
    description:
      'They go only where you send them. Anyone with the file can read your lists, birthdays and notes. The vault is included only when it’s encrypted with your recovery passphrase.',
  },
  {
    icon: 'sync',
    subject: 'Your phone’s own backup',
    description:
      'Android’s backup leaves Tuckbox out. An iPhone’s can include your lists, birthdays and notes, and your vault in encrypted form.',
  },
  {
    icon: 'stats-chart',
    subject: 'Scanner usage metrics',
    description:
      'Scanning uses Google’s ML Kit, which sends Google usage and performance metrics. It doesn’t send your photos or their text.',
  },
  {
    icon: 'megaphone',
    subject: 'Ad requests',
    description:
      'The ad provider learns about your phone and its connection. Tuckbox gives it nothing you’ve saved, and loads no ads while the vault is open.',
    requiredAdapter: 'adSlot',
  },
  {
    icon: 'card',
    subject: 'Purchases',
    description:
      'Your app store takes the payment and tells Tuckbox which plan you have. Tuckbox never sees how you pay.',
    requiredAdapter: 'billing',
  },
];
