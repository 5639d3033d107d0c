import type { VaultEntryInput } from '@/schemas/vault';

import { convertCsvRecord, getRecordTitle } from './import/convertCsvRecord';
import { createRecordReader, type CsvRecord } from './import/csvColumns';
import { type CsvFailure, readCsvTable } from './import/readCsvTable';

const FIREFOX_ACCOUNT_URL = 'chrome://FirefoxAccounts';
// KeePassXC names the group in the user's language.
const RECYCLE_BIN_PATTERN =
  /(^|\/)(Recycle Bin|Papierkorb|Corbeille|Papelera|Cestino|Prullenbak|Lixeira|回收站)(\/|$)/i;

export type SkipReason = 'browserAccount' | 'recycleBin' | 'singleCell' | 'extraCells';

export interface SkippedRow {
  rowNumber: number;
  title: string;
  reason: SkipReason;
}

interface PasswordCsv {
  entries: VaultEntryInput[];
  skippedRows: SkippedRow[];
  /** When set, the file is refused and both arrays are empty. */
  failure: CsvFailure | null;
}

function getSkipReason(
  { getValue }: CsvRecord,
  cells: string[],
  columnCount: number,
): SkipReason | null {
  if (cells.length === 1) return 'singleCell';
  // An unquoted delimiter shifts the cells, so the password could be cut short.
  if (cells.slice(columnCount).some((cell) => cell.trim())) return 'extraCells';
  if (getValue('website').trim() === FIREFOX_ACCOUNT_URL) return 'browserAccount';
  return RECYCLE_BIN_PATTERN.test(getValue('group').trim()) ? 'recycleBin' : null;
}

export function parsePasswordCsv(csvText: string): PasswordCsv {
  const table = readCsvTable(csvText);
  if (table.status === 'failed') return { entries: [], skippedRows: [], failure: table.failure };

  const readRecord = createRecordReader(table.headers);
  const result: PasswordCsv = { entries: [], skippedRows: [], failure: null };
  for (const { rowNumber, cells } of table.rows) {
    const record = readRecord(cells);
    const reason = getSkipReason(record, cells, table.headers.length);
    if (reason) result.skippedRows.push({ rowNumber, title: getRecordTitle(record), reason });
    else result.entries.push(convertCsvRecord(record));
  }
  return result;
}
