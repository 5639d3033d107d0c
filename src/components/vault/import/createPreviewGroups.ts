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
  browserAccount: 'Firefox’s own sync account',
  recycleBin: 'in the recycle bin',
  singleCell: 'not divided into columns',
  extraCells: 'more cells than the header has',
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
  { newEntries, duplicateEntries }: EntryPartition,
  skippedRows: SkippedRow[],
): ItemGroup<PreviewRow>[] {
  return [
    { title: 'Skipped', items: skippedRows.map(createSkippedRow) },
    { title: 'New', items: createEntryRows(newEntries, 'green') },
    { title: 'Already in the vault', items: createEntryRows(duplicateEntries, 'grey') },
  ];
}
