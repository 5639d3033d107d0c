import { screen } from '@testing-library/react-native';

import type { Adapters } from '@/interfaces/Adapters';
import { createFakeAdSlot } from '@dev/fakes/createFakeAdSlot';
import { renderSettings } from '@test/support/renderSettings';
import { pressButton } from '@test/support/userActions';

const VENDOR_SUBJECT_PATTERN = /^(Ad requests|Purchases)$/;

async function renderAboutScreen(overrides: Partial<Adapters> = {}) {
  await renderSettings(overrides);
  await pressButton(/^About and privacy/);
}

test('shows the app version', async () => {
  await renderAboutScreen({ appVersion: '2.3.4' });

  expect(screen.getByText('Version 2.3.4')).toBeOnTheScreen();
});

test.each([/Anyone with the file can read your lists/, /ML Kit, which sends Google usage/])(
  'discloses %s',
  async (expectedPattern) => {
    await renderAboutScreen();

    expect(screen.getByText(expectedPattern)).toBeOnTheScreen();
  },
);

test('discloses connected ad and billing vendors', async () => {
  await renderAboutScreen({ adSlot: createFakeAdSlot() });

  expect(screen.getAllByText(VENDOR_SUBJECT_PATTERN)).toHaveLength(2);
});

test('omits ads and purchases when their adapters are null', async () => {
  await renderAboutScreen({ adSlot: null, billing: null });

  expect(screen.queryByText(VENDOR_SUBJECT_PATTERN)).toBeNull();
});
