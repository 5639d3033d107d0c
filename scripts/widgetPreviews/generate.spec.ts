import { test } from '@playwright/test';

import { createPreviewDriver } from '@test/e2e/createPreviewDriver';

// sizeName is the default size that app.config.ts declares for the widget.
const PREVIEWS = [
  { stateName: 'list', sizeName: '4x4' },
  { stateName: 'birthdays', sizeName: '4x3' },
];

const TRANSPARENT_PAGE_STYLE = `
  #root, html > aside { display: none !important }
  html, body, .home-screen { background: none !important }`;

test('draws the widget picker images from the real widget trees', async ({ page }) => {
  const { getControl, selectPanelOption, togglePanelCheckbox } = await createPreviewDriver(page);
  await selectPanelOption('Phone shows', 'home screen');
  await togglePanelCheckbox('Show every state');
  for (const { stateName, sizeName } of PREVIEWS) {
    await selectPanelOption('Widget size', sizeName);
    await getControl('group', stateName).screenshot({
      path: `assets/images/widget-preview-${stateName}.png`,
      omitBackground: true,
      style: TRANSPARENT_PAGE_STYLE,
    });
  }
});
