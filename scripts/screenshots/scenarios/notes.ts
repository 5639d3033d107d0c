import type { Scenario } from '../Scenario';

const LONG_PRESS_DURATION_MS = 900;

export const scenarios: Scenario[] = [
  {
    name: 'notes first use',
    dataSet: null,
    async runSteps({ captureScreen, enterText, openTab, pressButton, pressControl }) {
      await openTab('Notes');
      await captureScreen('notes-memos-empty');
      await pressButton('Write a memo');
      await captureScreen('notes-memo-new');
      await enterText('Memo', 'Parking\nLevel 3, row F');
      await enterText('Memo', 'a '.repeat(50_001));
      await captureScreen('notes-memo-too-long');
      await pressButton('Done');
      await pressControl('radio', 'Quotes');
      await captureScreen('notes-quotes-empty');
      await pressButton('Add a quote');
      await pressButton('Save');
      await captureScreen('notes-quote-invalid');
    },
  },
  {
    name: 'notes memos',
    dataSet: 'typical',
    async runSteps({
      captureScreen,
      enterText,
      getControl,
      openTab,
      pressButton,
      pressControl,
      togglePanelCheckbox,
    }) {
      await openTab('Notes');
      await captureScreen('notes-memos');
      await pressButton('Search notes');
      await enterText('Search memos and quotes', 'lemon');
      await captureScreen('notes-memos-search');
      await pressControl('radio', 'Quotes (0)');
      await captureScreen('notes-quotes-no-results');
      await pressControl('radio', 'Memos (2)');
      await enterText('Search memos and quotes', 'walden');
      await captureScreen('notes-memos-no-results');
      await pressButton('Close search');
      await pressButton(/^Weekend in Lyon/);
      await captureScreen('notes-memo-edit');
      await togglePanelCheckbox('Disk full');
      await enterText('Title', 'Long weekend in Lyon');
      await getControl('button', 'Retry').waitFor();
      await captureScreen('notes-memo-not-saved');
      await togglePanelCheckbox('Disk full');
      await pressButton('Done');
      await getControl('button', /^Hallway shelf/).click({ delay: LONG_PRESS_DURATION_MS });
      await captureScreen('notes-memo-menu');
      await pressButton('Delete');
      await captureScreen('notes-memo-deleted');
    },
  },
  {
    name: 'notes quotes',
    dataSet: 'typical',
    async runSteps({ captureScreen, openTab, pressButton, pressControl }) {
      await openTab('Notes');
      await pressControl('radio', 'Quotes');
      await captureScreen('notes-quotes');
      await pressButton('New quote');
      await captureScreen('notes-quote-new');
      await pressButton('Back');
      await pressControl('radio', 'Walden');
      await captureScreen('notes-quotes-book');
      await pressButton(/^The mass of men/);
      await captureScreen('notes-quote-sheet');
      await pressButton('Edit quote');
      await captureScreen('notes-quote-edit');
    },
  },
  {
    name: 'notes long values',
    dataSet: 'extreme',
    async runSteps({ captureScreen, openTab, pressButton, pressControl }) {
      await openTab('Notes');
      await captureScreen('notes-long-memos');
      await pressButton(/^Everything the letting agent/);
      await captureScreen('notes-long-memo-edit');
      await pressButton('Back');
      await pressControl('radio', 'Quotes');
      await captureScreen('notes-long-quotes');
      await pressButton(/I was born/);
      await captureScreen('notes-long-quote-sheet');
      await pressButton('Edit quote');
      await captureScreen('notes-long-quote-edit');
    },
  },
];
