import { toggleLineSelection } from '@/utils/scan/toggleLineSelection';

test.each([
  ['selects a first line', [], 2, [2]],
  ['selects the range down to a second line', [2], 4, [2, 3, 4]],
  ['selects the range up to a second line', [2], 0, [0, 1, 2]],
  ['adds a single line to a range', [0, 1], 5, [0, 1, 5]],
  ['deselects a selected line', [0, 1, 2], 1, [0, 2]],
])('%s', (_, selectedIndexes, index, expectedIndexes) => {
  expect(toggleLineSelection(selectedIndexes, index)).toEqual(expectedIndexes);
});
