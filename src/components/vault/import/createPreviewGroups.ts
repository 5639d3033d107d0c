import type { ItemGroup } from '@/components/ui/GroupedList';
import type { IconName } from '@/components/ui/Icon';
import type { TintName } from '@/constants/theme';
import { VAULT_ENTRY_TYPE_DETAILS } from '@/constants/vaultEntryTypes';
import type { VaultEntryInput } from '@/schemas/vault';
import type { EntryPartition } from '@/utils/vault/import/partitionImportedEntries';
import type { SkippedRow, SkipReason } from '@/utils/vault/parsePasswordCsv';

interface PreviewRow {
  key: string;
  title: string;
  subtitle: string;
  icon: IconName;
  tint: TintName;
}

const SKIP_REASON_TEXTS: Record<SkipReason, string> = {
  browserAccount: 'Firefox account',
  recycleBin: 'in the recycle bin',
  singleCell: 'only one column',
  extraCells: 'too many columns',
};

function createEntryRows(entries: VaultEntryInput[], tint: TintName): PreviewRow[] {
  return entries.map((entry, index) => {
    const { icon, label } = VAULT_ENTRY_TYPE_DETAILS[entry.type];
    const subtitle = (entry.type === 'login' && entry.username) || label;
    return { key: `${tint}-${index}`, title: entry.title, subtitle, icon, tint };
  });
}

function createSkippedRow({ rowNumber, title, reason }: SkippedRow): PreviewRow {
  return {
    key: `skipped-${rowNumber}`,
    title,
    subtitle: `Row ${rowNumber} · ${SKIP_REASON_TEXTS[reason]}`,
    icon: 'remove-circle',
    tint: 'amber',
  };
}

/** Skipped rows come first, where hundreds of new entries cannot push them out of view. */
export function createPreviewGroups(
  { newEntries, duplicateEntries, repeatedEntries }: EntryPartition,
  skippedRows: SkippedRow[],
): ItemGroup<PreviewRow>[] {
  const repeatedRows = createEntryRows(repeatedEntries, 'amber').map((row) => ({
    ...row,
    subtitle: 'Same as an earlier row',
  }));
  return [
    { title: 'Skipped', items: [...skippedRows.map(createSkippedRow), ...repeatedRows] },
    { title: 'New', items: createEntryRows(newEntries, 'green') },
    { title: 'Already in the vault', items: createEntryRows(duplicateEntries, 'grey') },
  ];
}
