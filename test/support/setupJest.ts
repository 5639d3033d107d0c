import { configureGlobal } from 'fast-check';
import { format } from 'node:util';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// react-native-draggable-flatlist reads this deprecated export.
const LIBRARY_WARNING_PATTERN = /InteractionManager has been deprecated/;

setUpTests();
configureGlobal({ seed: 20270108 });

let consoleMessages = [];

beforeEach(() => {
  jest.useFakeTimers({
    now: new Date(2027, 0, 8, 8, 0),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  consoleMessages = [];
  const recordMessage = (...parts) => void consoleMessages.push(format(...parts));
  jest.spyOn(console, 'error').mockImplementation(recordMessage);
  jest.spyOn(console, 'warn').mockImplementation(recordMessage);
});

afterEach(() => {
  expect(consoleMessages.filter((message) => !LIBRARY_WARNING_PATTERN.test(message))).toEqual([]);
});
