import type { Locator, Page } from '@playwright/test';

type Role = Parameters<Page['getByRole']>[0];

// The first request waits for Metro to build the bundle.
const STARTUP_TIMEOUT_MS = 300_000;
const PREVIEW_START_TIME = '2027-01-08T08:00:00-05:00';

/** User-level actions on the browser preview. Controls that a sheet or screen covers are ignored. */
export interface PreviewDriver {
  page: Page;
  getControl: (role: Role, name: string | RegExp) => Locator;
  pressControl: (role: Role, name: string | RegExp) => Promise<void>;
  pressButton: (name: string | RegExp) => Promise<void>;
  openTab: (name: string) => Promise<void>;
  enterText: (label: string, text: string) => Promise<void>;
  /** Enters `text` and presses the return key. */
  submitText: (label: string, text: string) => Promise<void>;
  pressPanelButton: (name: string) => Promise<void>;
  togglePanelCheckbox: (label: string) => Promise<void>;
  selectPanelOption: (label: string, option: string) => Promise<void>;
}

/** Opens the preview. With `hasFixedClock`, its clock starts at PREVIEW_START_TIME. */
export async function createPreviewDriver(
  page: Page,
  { hasFixedClock = true } = {},
): Promise<PreviewDriver> {
  const app = page.locator('body');
  const panel = page.locator('html > aside');
  const getControl: PreviewDriver['getControl'] = (role, name) =>
    app.getByRole(role, { name, exact: true }).first();
  const enterText: PreviewDriver['enterText'] = (label, text) =>
    app.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text);

  // Disconnects Fast Refresh, whose indicator appears whenever a file in the project is written.
  await page.routeWebSocket(/\/hot/, () => undefined);
  if (hasFixedClock) await page.clock.install({ time: PREVIEW_START_TIME });
  await page.goto('/', { timeout: STARTUP_TIMEOUT_MS });
  await getControl('tab', 'Lists').waitFor({ timeout: STARTUP_TIMEOUT_MS });

  return {
    page,
    getControl,
    enterText,
    pressControl: (role, name) => getControl(role, name).click(),
    pressButton: (name) => getControl('button', name).click(),
    openTab: (name) => getControl('tab', name).click(),
    async submitText(label, text) {
      await enterText(label, text);
      await page.keyboard.press('Enter');
    },
    // The panel is collapsed at phone widths, so these skip the visibility check.
    pressPanelButton: (name) =>
      panel.getByText(name, { exact: true }).first().dispatchEvent('click'),
    togglePanelCheckbox: (label) => panel.getByLabel(label, { exact: true }).dispatchEvent('click'),
    async selectPanelOption(label, option) {
      await panel.getByLabel(label, { exact: true }).selectOption(option, { force: true });
    },
  };
}
