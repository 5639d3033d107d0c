import { parse } from 'papaparse';

import { MAX_IMPORT_ROW_COUNT } from '@/constants/passwordImport';

import { isHeaderRow } from './csvColumns';

const DELIMITERS = [',', ';', '\t'];
const HEADER_SEARCH_LENGTH = 16_384;
// Includes empty rows, with which a spreadsheet can fill its grid of 1,048,576.
const MAX_TOTAL_ROW_COUNT = 1_100_000;

export interface CsvRow {
  /** 1-based, as a spreadsheet shows it. */
  rowNumber: number;
  cells: string[];
}

export type CsvFailure =
  | { cause: 'noPasswordColumn' | 'tooManyRows' | 'paddedCells' }
  | { cause: 'invalidQuotes'; rowNumber: number };

type CsvTable =
  | { status: 'success'; headers: string[]; rows: CsvRow[] }
  | { status: 'failed'; failure: CsvFailure };

// Papa Parse accepts one line ending for a file. With mixed endings it would append the other one
// to the last cell of a row, which is often the password. Quoted cells are left unchanged.
function unifyRowEndings(csvText: string, delimiter: string): string {
  const quotedCellOrEnding = new RegExp(`((?<=^|[${delimiter}\\r\\n])(?:"[^"]*")+)|\\r\\n?`, 'g');
  return csvText.replace(quotedCellOrEnding, (_match, quotedCell?: string) => quotedCell ?? '\n');
}

// Papa Parse guesses by consistent field counts, which a title row or short rows defeat.
function findDelimiter(csvText: string): string | undefined {
  const prefix = csvText.slice(0, HEADER_SEARCH_LENGTH);
  return DELIMITERS.find((delimiter) =>
    parse<string[]>(unifyRowEndings(prefix, delimiter), { delimiter, newline: '\n' }).data.some(
      isHeaderRow,
    ),
  );
}

/** Returns the header and the non-empty rows below it. Parsing stops at the first failure. */
export function readCsvTable(csvText: string): CsvTable {
  const delimiter = findDelimiter(csvText);
  if (!delimiter) return { status: 'failed', failure: { cause: 'noPasswordColumn' } };

  const rows: CsvRow[] = [];
  let headers: string[] = [];
  let rowNumber = 0;
  let failure: CsvFailure | undefined;
  parse<string[]>(unifyRowEndings(csvText, delimiter), {
    delimiter,
    newline: '\n',
    step({ data: cells, errors }, parser) {
      rowNumber += 1;
      if (headers.length === 0) headers = isHeaderRow(cells) ? cells : [];
      else if (cells.some((cell) => cell.trim())) rows.push({ rowNumber, cells });
      // After a stray quote, later rows merge into one cell, so no later value can be trusted.
      if (errors.length > 0) failure = { cause: 'invalidQuotes', rowNumber };
      if (rows.length > MAX_IMPORT_ROW_COUNT || rowNumber > MAX_TOTAL_ROW_COUNT)
        failure = { cause: 'tooManyRows' };
      if (failure) parser.abort();
    },
  });
  // In a file padded like its header, a password's own leading space cannot be told from padding.
  if (headers.slice(1).every((header) => header.startsWith(' ')))
    failure ??= { cause: 'paddedCells' };
  return failure ? { status: 'failed', failure } : { status: 'success', headers, rows };
}
