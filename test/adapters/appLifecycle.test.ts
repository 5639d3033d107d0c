import { AppState } from 'react-native';

import { appLifecycle } from '@/adapters/appLifecycle';

test.each([
  [['inactive', 'active'], 0],
  [['inactive', 'background', 'inactive', 'active'], 1],
])('the states %j emit %i resume events', (states, expectedCount) => {
  const listener = jest.fn();
  appLifecycle.subscribe('resume', listener);
  const [, handleChange] = jest.mocked(AppState.addEventListener).mock.lastCall;

  states.forEach(handleChange);

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});
