/** Header names in lower case, without spaces or punctuation. */
const HEADER_ALIASES = {
  title: ['title', 'name', 'account'],
  website: ['url', 'loginuri', 'uri', 'website'],
  username: ['username', 'loginusername', 'loginname', 'login', 'user'],
  password: ['password', 'loginpassword'],
  otpSecret: ['totp', 'logintotp', 'otpauth', 'otpsecret', 'otpurl'],
  notes: ['notes', 'note', 'extra', 'comments'],
  customFields: ['fields'],
  type: ['type'],
  group: ['group', 'grouping', 'folder'],
  /** Bookkeeping of the exporting product, which is not imported. */
  metadata: [
    'favorite',
    'fav',
    'reprompt',
    'archived',
    'icon',
    'guid',
    'httprealm',
    'formactionorigin',
    'created',
    'lastmodified',
    'timecreated',
    'timelastused',
    'timepasswordchanged',
  ],
};

type ColumnName = keyof typeof HEADER_ALIASES;

export interface CsvRecord {
  getValue: (columnName: ColumnName) => string;
  /** "Header: value" for each cell that has no column of its own. */
  extraLines: string[];
}

const COLUMN_NAMES_BY_ALIAS = new Map(
  Object.entries(HEADER_ALIASES).flatMap(([columnName, aliases]) =>
    aliases.map((alias) => [alias, columnName] as const),
  ),
);

function findColumnName(header: string): string | undefined {
  return COLUMN_NAMES_BY_ALIAS.get(header.toLowerCase().replace(/[^\p{L}\p{N}]/gu, ''));
}

/** A header row names a password column and at least one column that identifies the entry. */
export function isHeaderRow(cells: string[]): boolean {
  const hasColumn = (columnName: ColumnName): boolean =>
    cells.some((cell) => findColumnName(cell) === columnName);
  return (
    hasColumn('password') && (hasColumn('title') || hasColumn('website') || hasColumn('username'))
  );
}

export function createRecordReader(headers: string[]): (cells: string[]) => CsvRecord {
  const columnIndexes = new Map<string, number>();
  const extraIndexes = new Set<number>();
  headers.forEach((header, index) => {
    const columnName = findColumnName(header);
    if (columnName === 'metadata') return;
    if (columnName && !columnIndexes.has(columnName)) columnIndexes.set(columnName, index);
    else extraIndexes.add(index);
  });
  return (cells) => ({
    getValue: (columnName) => cells[columnIndexes.get(columnName) ?? -1] ?? '',
    extraLines: cells.flatMap((cell, index) =>
      cell.trim() && extraIndexes.has(index) ? `${headers[index]?.trim() || 'Other'}: ${cell}` : [],
    ),
  });
}
