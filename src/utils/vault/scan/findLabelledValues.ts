const MAX_VALUE_LENGTH = 60;
const MAX_ROW_DISTANCE = 3;

interface LabelledField {
  /** Needs the `g` flag. */
  labelPattern: RegExp;
  /** Returns the value at the start of `text`, if there is one. */
  parseValue: (text: string) => string | undefined;
}

/** Returns the texts below a column heading at which its value may start. */
function getTextsBelow(rows: string[][], rowIndex: number, cellIndex: number): string[] {
  const columnCount = rows[rowIndex]?.length ?? 0;
  const rowsBelow = rows.slice(rowIndex + 1, rowIndex + 1 + MAX_ROW_DISTANCE);
  // Counting from the right skips an address that is printed beside only one of the two rows.
  if (columnCount > 1) return [rowsBelow[0]?.at(cellIndex - columnCount) ?? ''];
  // Without column positions, several labels can precede their values.
  const cells = rowsBelow.map(([cell = '']) => cell);
  const numberCells = cells.filter(
    (cell) => cell.length <= MAX_VALUE_LENGTH && /^[\d -]+$/.test(cell),
  );
  return [...cells.slice(0, 1), ...numberCells.flatMap((cell) => [cell, ...cell.split(' ')])];
}

/** Returns the value of each label: after it in the same row, or else below it. */
export function findLabelledValues(
  text: string,
  { labelPattern, parseValue }: LabelledField,
): string[] {
  const rows = text.split('\n').map((line) => line.split('\t'));

  function findValue(textAfter: string, rowIndex: number, cellIndex: number): string | undefined {
    const restOfCell = textAfter.replace(/^ ?\([^)]*\)/, '').replace(/^[ .:#-]+/, '');
    const adjacentText = restOfCell || (rows[rowIndex]?.[cellIndex + 1] ?? '');
    // Adjacent digits are this label's value even when they are masked or misread.
    const textsBelow = /\d/.test(adjacentText) ? [] : getTextsBelow(rows, rowIndex, cellIndex);
    return [adjacentText, ...textsBelow]
      .map((valueText) => parseValue(valueText.slice(0, MAX_VALUE_LENGTH)))
      .find((value) => value !== undefined);
  }

  return rows.flatMap((cells, rowIndex) =>
    cells.flatMap((cell, cellIndex) =>
      [...cell.matchAll(labelPattern)].flatMap(({ index, 0: label }) => {
        const endIndex = index + label.length;
        return (
          findValue(cell.slice(endIndex, endIndex + MAX_VALUE_LENGTH), rowIndex, cellIndex) ?? []
        );
      }),
    ),
  );
}
