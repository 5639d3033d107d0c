import type { Scenario } from '../Scenario';

export const scenarios: Scenario[] = [
  {
    name: 'lists first use',
    dataSet: null,
    async runSteps({
      captureScreen,
      enterText,
      getControl,
      pressButton,
      pressControl,
      submitText,
    }) {
      await captureScreen('lists-empty');
      await pressButton('Create a list');
      await captureScreen('lists-new');
      await enterText('Budget', 'lots');
      await pressButton('Create list');
      await captureScreen('lists-new-errors');
      await enterText('Budget', '');
      await submitText('List name', 'Weekly');
      await captureScreen('lists-detail-empty');
      await enterText('New item', '- Milk x2 3.49\n- Bread\n- Apples x1.5 0.99');
      await captureScreen('lists-pasted');
      await getControl('button', 'Undo').waitFor({ state: 'hidden' });
      await enterText('New item', 'Nappies size 4');
      await pressControl('checkbox', 'Keep in name');
      await captureScreen('lists-number-kept');
      await enterText('New item', 'Nails x1000');
      await captureScreen('lists-quantity-hint');
      await enterText('New item', 'Rice 3.20\nPasta\nYacht 1000000000\nTea');
      await captureScreen('lists-price-refused');
      await enterText('New item', 'Rice\n'.repeat(1001));
      await captureScreen('lists-paste-refused');
      await enterText('New item', `${'Hand-finished solid oak worktop '.repeat(5)}x2 149.99`);
      await captureScreen('lists-long-entry');
      await pressButton('Back');
      await captureScreen('lists-discard-entry');
    },
  },
  {
    name: 'lists template without lists',
    dataSet: null,
    async runSteps({ captureScreen, pressButton, pressControl, submitText }) {
      await pressButton('Create a list');
      await pressControl('radio', 'To-do');
      await submitText('List name', 'Packing');
      await captureScreen('lists-todo-empty');
      await submitText('New item', 'Passport');
      await pressButton('List menu');
      await pressButton('Save as template');
      await pressButton('List menu');
      await pressButton('Rename');
      await captureScreen('lists-rename');
      await pressButton('Save');
      await pressButton('List menu');
      await pressButton('Delete list');
      await pressButton('Delete');
      await captureScreen('lists-only-templates');
    },
  },
  {
    name: 'lists shopping',
    dataSet: 'typical',
    async runSteps({ captureScreen, enterText, pressButton, pressControl }) {
      await captureScreen('lists-home');
      await pressButton(/^Weekly/);
      await captureScreen('lists-suggestions');
      await enterText('New item', 'Eggs x2 4.25');
      await captureScreen('lists-detail');
      await pressButton(/^Edit Avocados/);
      await pressControl('radio', /^Tomorrow/);
      await captureScreen('lists-item-edit');
      await pressButton('Pick a date and time');
      await enterText('Date', '2027-01-02');
      await pressButton('Done');
      await pressButton('Done');
      await enterText('Quantity', '1000');
      await enterText('Unit price', 'cheap');
      await pressButton('Save');
      await captureScreen('lists-item-errors');
      await pressButton('Delete item');
      await captureScreen('lists-item-deleted');
      await pressButton('Undo');
      await pressButton('List menu');
      await captureScreen('lists-menu');
      await pressButton('Delete list');
      await captureScreen('lists-delete');
    },
  },
  {
    name: 'lists to-do and templates',
    dataSet: 'typical',
    async runSteps({ captureScreen, pressButton, pressControl }) {
      await pressButton(/^Around the house/);
      await captureScreen('lists-todo');
      await pressButton(/^Edit Test the smoke/);
      await captureScreen('lists-todo-edit');
      await pressButton('Save');
      await pressButton('Back');
      await pressButton('Edit template Big shop');
      await captureScreen('lists-template');
      await pressButton('Back');
      await pressButton(/^Party/);
      await pressButton('List menu');
      await pressButton('Hide checked items');
      await captureScreen('lists-checked-hidden');
      await pressControl('checkbox', 'Ice');
      await pressControl('checkbox', 'Birthday cake');
      await captureScreen('lists-all-done');
    },
  },
  {
    name: 'lists drag',
    dataSet: 'typical',
    async runSteps({ captureScreen, getControl, page, pressButton }) {
      await pressButton(/^Weekly/);
      const target = await getControl('button', 'Reorder Bread').boundingBox();
      await getControl('button', 'Reorder Avocados').hover();
      await page.mouse.down();
      if (target) await page.mouse.move(target.x, target.y + 15, { steps: 20 });
      await captureScreen('lists-drag');
    },
  },
  {
    name: 'lists failures',
    dataSet: null,
    async runSteps({
      captureScreen,
      pressButton,
      pressControl,
      submitText,
      selectPanelOption,
      togglePanelCheckbox,
    }) {
      await selectPanelOption('Notification permission', 'blocked');
      await pressButton('Create a list');
      await submitText('List name', 'Weekly');
      await submitText('New item', 'Milk x2 3.49');
      await pressButton(/^Edit Milk/);
      await pressControl('radio', 'This evening');
      await pressButton('Save');
      await captureScreen('lists-notifications-denied');
      await togglePanelCheckbox('Disk full');
      await submitText('New item', 'Bread 2.80');
      await captureScreen('lists-disk-full');
    },
  },
  {
    name: 'lists long values',
    dataSet: 'extreme',
    async runSteps({ captureScreen, page, pressButton }) {
      await captureScreen('lists-home-long');
      await pressButton(/^Everything/);
      await captureScreen('lists-detail-long');
      await pressButton(/^Edit Hand-finished/);
      await captureScreen('lists-item-edit-long');
      await pressButton('Save');
      await pressButton(/^Edit Petrol/);
      await page.getByText('This reminder is overdue.').scrollIntoViewIfNeeded();
      await captureScreen('lists-item-overdue');
      await pressButton('Save');
      await pressButton('Back');
      await pressButton(/^Stocktake/);
      await captureScreen('lists-1000-items');
    },
  },
];
