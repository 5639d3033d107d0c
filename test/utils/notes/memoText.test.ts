import { formatMemoForSharing, getMemoDisplayText } from '@/utils/notes/memoText';

test.each([
  ['Soup', 'Cumin\nLemon', { title: 'Soup', body: 'Cumin\nLemon' }],
  ['', 'Parking\nLevel 3', { title: 'Parking', body: 'Level 3' }],
  [' ', '\n\n Parking\r\n\r\nLevel 3', { title: 'Parking', body: 'Level 3' }],
  ['', 'Parking', { title: 'Parking', body: '' }],
])('displays title %j and body %j as %j', (title, body, expectedText) => {
  expect(getMemoDisplayText({ title, body })).toEqual(expectedText);
});

test.each([
  ['Soup', 'Cumin', 'Soup\n\nCumin'],
  ['', 'Parking\nLevel 3\n', 'Parking\nLevel 3'],
  ['Soup', '', 'Soup'],
])('shares title %j and body %j as %j', (title, body, expectedText) => {
  expect(formatMemoForSharing({ title, body })).toBe(expectedText);
});
