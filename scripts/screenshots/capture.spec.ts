import { expect, test } from '@playwright/test';
import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { createPreviewDriver } from '@test/e2e/createPreviewDriver';

import type { Scenario } from './Scenario';

const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');
const DATA_BUTTON_NAMES = { typical: 'Load sample data', extreme: 'Load long values' };
const SETTLE_DURATION_MS = 450;

const loadModule = createRequire(__filename);
const scenarios = readdirSync(SCENARIO_DIRECTORY).flatMap(
  (fileName): Scenario[] => loadModule(path.join(SCENARIO_DIRECTORY, fileName)).scenarios,
);

for (const { name, dataSet, runSteps } of scenarios) {
  test(name, async ({ page }, { project }) => {
    const consoleErrors: string[] = [];
    page.on('pageerror', (error) => consoleErrors.push(String(error)));
    page.on(
      'console',
      (message) => message.type() === 'error' && consoleErrors.push(message.text()),
    );
    const driver = await createPreviewDriver(page);
    await driver.selectPanelOption('Prompts', 'approve');
    if (dataSet) {
      await driver.pressPanelButton(DATA_BUTTON_NAMES[dataSet]);
      await page.getByText('Data loaded').waitFor({ state: 'attached' });
    }

    await runSteps({
      ...driver,
      async captureScreen(screenName) {
        await page.waitForTimeout(SETTLE_DURATION_MS);
        await page.screenshot({
          path: `screenshots/${project.name}/${screenName}.png`,
          style: 'html > aside { display: none }',
        });
      },
    });

    expect(consoleErrors).toEqual([]);
  });
}
