import type { Scenario } from '../Scenario';

export const scenarios: Scenario[] = [
  {
    name: 'birthdays first use',
    dataSet: null,
    async runSteps({
      captureScreen,
      enterText,
      openTab,
      pressButton,
      pressControl,
      selectPanelOption,
    }) {
      await openTab('Birthdays');
      await captureScreen('birthdays-empty');
      await pressButton('Add a birthday');
      await captureScreen('person-new');
      await enterText('Name', 'Grandpa Chen');
      await pressButton(/^Month/);
      await captureScreen('person-month-picker');
      await pressControl('radio', 'April');
      await pressButton(/^Day/);
      await pressControl('radio', '31');
      await captureScreen('person-impossible-date');
      await pressButton(/^Day/);
      await pressControl('radio', '12');
      await enterText('Year (optional)', '1950');
      await captureScreen('person-convertible');
      await pressButton(/^Convert to lunar/);
      await pressButton(/^Day/);
      await captureScreen('person-lunar-day-picker');
      await pressControl('radio', /^26/);
      await pressControl('switch', 'Born in a leap month');
      await captureScreen('person-missing-leap-month');
      await pressControl('switch', 'Born in a leap month');
      await selectPanelOption('Notification permission', 'blocked');
      await pressButton('Save');
      await captureScreen('birthdays-notifications-off');
    },
  },
  {
    name: 'birthdays typical',
    dataSet: 'typical',
    async runSteps({ captureScreen, enterText, getControl, openTab, pressButton, submitText }) {
      await openTab('Birthdays');
      await captureScreen('birthdays-list');
      await pressButton('Search');
      await enterText('Search birthdays', 'zebra');
      await captureScreen('birthdays-no-matches');
      await enterText('Search birthdays', 'a');
      await captureScreen('birthdays-search');
      await pressButton(/^Auntie Lin/);
      await captureScreen('person-edit');
      await submitText('New gift idea', 'Concert tickets');
      await pressButton('Edit Oolong sampler');
      await getControl('button', 'Delete birthday').scrollIntoViewIfNeeded();
      await captureScreen('person-gift-ideas');
      await pressButton('Delete birthday');
      await captureScreen('birthdays-deleted');
    },
  },
  {
    name: 'birthdays extreme',
    dataSet: 'extreme',
    async runSteps({ captureScreen, enterText, getControl, openTab, pressButton }) {
      await openTab('Birthdays');
      await captureScreen('birthdays-list-extreme');
      await pressButton(/^Next birthday/);
      await getControl('button', 'Delete birthday').scrollIntoViewIfNeeded();
      await captureScreen('person-edit-extreme');
      await enterText('Year (optional)', '85');
      await enterText('Name', '');
      await pressButton('Save');
      await captureScreen('person-errors');
    },
  },
  {
    name: 'birthdays contacts access',
    dataSet: null,
    async runSteps({ captureScreen, openTab, pressButton, pressPanelButton, selectPanelOption }) {
      await openTab('Birthdays');
      await pressButton('Import from contacts');
      await captureScreen('contacts-explanation');
      await selectPanelOption('Contacts prompt result', 'requestable');
      await pressButton('Continue');
      await captureScreen('contacts-denied');
      await selectPanelOption('Contacts prompt result', 'limited');
      await selectPanelOption('Reading contacts', 'pending');
      await pressButton('Ask again');
      await captureScreen('contacts-loading');
      await selectPanelOption('Reading contacts', 'failure');
      await captureScreen('contacts-failed');
      await selectPanelOption('Reading contacts', 'success');
      await pressButton('Retry');
      await captureScreen('contacts-limited');
      await pressPanelButton('No contacts');
      await pressButton('Share more contacts');
      await captureScreen('contacts-no-birthdays');
    },
  },
  {
    name: 'birthdays contacts import',
    dataSet: null,
    async runSteps({ captureScreen, enterText, openTab, pressButton, pressPanelButton }) {
      await openTab('Birthdays');
      await pressButton('Import from contacts');
      await pressPanelButton('5,000 contacts');
      await pressButton('Continue');
      await captureScreen('contacts-list-extreme');
      await enterText('Search contacts', 'zebra');
      await captureScreen('contacts-no-matches');
      await pressButton('Clear search');
      await pressPanelButton('Sample contacts');
      await pressPanelButton('Resume');
      await captureScreen('contacts-list');
      await pressButton('Select all');
      await pressButton('Import 8 birthdays');
      await captureScreen('birthdays-imported');
      await pressButton('Import from contacts');
      await captureScreen('contacts-nothing-new');
    },
  },
];
