import type { Point, RecognizedLine } from '@/interfaces/TextRecognizer';

interface Cell {
  text: string;
  left: number;
  centerY: number;
  height: number;
}

/** Returns the mean direction of the text in radians. Longer lines weigh more. */
function getTextAngle(lines: RecognizedLine[]): number {
  return Math.atan2(
    lines.reduce((sum, { topLeft, topRight }) => sum + topRight.y - topLeft.y, 0),
    lines.reduce((sum, { topLeft, topRight }) => sum + topRight.x - topLeft.x, 0),
  );
}

function rotatePoint({ x, y }: Point, angle: number): Point {
  return {
    x: x * Math.cos(angle) - y * Math.sin(angle),
    y: x * Math.sin(angle) + y * Math.cos(angle),
  };
}

function createUprightCell(line: RecognizedLine, textAngle: number): Cell {
  const top = rotatePoint(line.topLeft, -textAngle);
  const bottom = rotatePoint(line.bottomLeft, -textAngle);
  return {
    text: line.text,
    left: top.x,
    centerY: (top.y + bottom.y) / 2,
    height: bottom.y - top.y,
  };
}

function isSameRow(first: Cell, second: Cell): boolean {
  return Math.abs(first.centerY - second.centerY) < Math.max(first.height, second.height) / 2;
}

/**
 * Returns the text as it is printed: rows from top to bottom, with a tab between the cells of a
 * row. This puts a label beside its value when they were recognised in separate columns.
 */
export function arrangeRows(lines: RecognizedLine[]): string {
  const textAngle = getTextAngle(lines);
  const cells = lines
    .map((line) => createUprightCell(line, textAngle))
    .sort((first, second) => first.centerY - second.centerY);
  const rows: Cell[][] = [];
  for (const cell of cells) {
    const lastRow = rows.at(-1);
    if (lastRow?.[0] && isSameRow(lastRow[0], cell)) lastRow.push(cell);
    else rows.push([cell]);
  }
  return rows
    .map((row) => row.sort((first, second) => first.left - second.left))
    .map((row) => row.map(({ text }) => text).join('\t'))
    .join('\n');
}
