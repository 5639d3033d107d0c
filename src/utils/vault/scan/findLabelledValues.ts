import { getRowTextBefore, MAX_ROW_LENGTH } from './scanText';

// The label's own row and the three below it.
const SEARCHED_ROW_COUNT = 4;

interface LabelledField {
  /** Needs the `g` flag. */
  labelPattern: RegExp;
  /** Returns the value at the start of `text`, if there is one. */
  parseValue: (text: string) => string | undefined;
}

/** Returns the texts below a label that fills its row. Several labels can precede their values. */
function getStackedTexts(rowsBelow: string[]): string[] {
  const cells = rowsBelow.flatMap((row) => row.split('\t', 1));
  const numberCells = cells.filter((cell) => /^[\d -]+$/.test(cell));
  return [...cells.slice(0, 1), ...numberCells.flatMap((cell) => [cell, ...cell.split(' ')])];
}

/** Returns the texts at which the value of `label` may start, nearest first. */
function getValueTexts(text: string, label: RegExpExecArray): string[] {
  const endIndex = label.index + label[0].length;
  const [restOfRow = '', ...rowsBelow] = text
    .slice(endIndex, endIndex + SEARCHED_ROW_COUNT * MAX_ROW_LENGTH)
    .split('\n', SEARCHED_ROW_COUNT);
  const cells = restOfRow.split('\t');
  const [restOfCell = '', nextCell = ''] = cells;
  const adjacentText = restOfCell.replace(/^(?: ?\([^)]*\))?[ .:#-]*/, '') || nextCell;
  // Adjacent digits are this label's value even when they are masked or misread.
  if (/\d/.test(adjacentText)) return [adjacentText];
  const isColumnHeading = cells.length > 1 || getRowTextBefore(text, label.index).includes('\t');
  if (!isColumnHeading) return [adjacentText, ...getStackedTexts(rowsBelow)];
  // Counting from the right skips an address that is printed beside only one of the two rows.
  return [adjacentText, rowsBelow[0]?.split('\t').at(-cells.length) ?? ''];
}

/** Returns the value of each label: after it in the same row, or else below it. */
export function findLabelledValues(
  text: string,
  { labelPattern, parseValue }: LabelledField,
): string[] {
  return [...text.matchAll(labelPattern)].flatMap(
    (label) => getValueTexts(text, label).map(parseValue).find(Boolean) ?? [],
  );
}
