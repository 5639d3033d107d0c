import { renderHook } from '@testing-library/react-native';

import { useSingleWrite } from '@/hooks/useSingleWrite';

test.each([
  ['ignores a write after a successful one', true, 0],
  ['runs a write after a failed one', false, 1],
])('%s', (_title, isFirstWriteSaved, expectedCallCount) => {
  const writeOnce = renderHook(useSingleWrite).result.current;
  const secondWrite = jest.fn(() => true);
  writeOnce(() => isFirstWriteSaved);

  writeOnce(secondWrite);

  expect(secondWrite).toHaveBeenCalledTimes(expectedCallCount);
});
