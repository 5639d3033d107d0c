import { arrangeRows } from '@/utils/scan/arrangeRows';

function createLine(text: string, left: number, top: number, angleDegrees: number) {
  const angle = (angleDegrees * Math.PI) / 180;
  const createPoint = (x: number, y: number) => ({
    x: Math.round(x * Math.cos(angle) - y * Math.sin(angle)),
    y: Math.round(x * Math.sin(angle) + y * Math.cos(angle)),
  });
  return {
    text,
    topLeft: createPoint(left, top),
    topRight: createPoint(left + 200, top),
    bottomLeft: createPoint(left, top + 20),
  };
}

test.each([0, 6, -6, 90, 180])('pairs two columns in a photo rotated by %i degrees', (angle) => {
  const lines = [
    createLine('Sort code', 0, 2, angle),
    createLine('Account number', 0, 32, angle),
    createLine('60-16-13', 600, 0, angle),
    createLine('31926819', 600, 30, angle),
  ];

  expect(arrangeRows(lines)).toBe('Sort code\t60-16-13\nAccount number\t31926819');
});

test('keeps the order of lines that have no position', () => {
  const origin = { x: 0, y: 0 };
  const corners = { topLeft: origin, topRight: origin, bottomLeft: origin };

  const text = arrangeRows([
    { text: 'first', ...corners },
    { text: 'second', ...corners },
  ]);

  expect(text).toBe('first\nsecond');
});
