import type { Scenario } from '../Scenario';

export const scenarios: Scenario[] = [
  {
    name: 'global search',
    dataSet: 'typical',
    async runSteps({ captureScreen, enterText, pressButton }) {
      await pressButton('Search');
      await captureScreen('search-start');
      await enterText('Search Tuckbox', 'week');
      await captureScreen('search-results');
      await enterText('Search Tuckbox', 'ol');
      await captureScreen('search-many-kinds');
      await enterText('Search Tuckbox', 'zebra');
      await captureScreen('search-no-results');
    },
  },
  {
    name: 'global search long values',
    dataSet: 'extreme',
    async runSteps({ captureScreen, enterText, pressButton }) {
      await pressButton('Search');
      await enterText('Search Tuckbox', 'the in');
      await captureScreen('search-long-results');
    },
  },
];
