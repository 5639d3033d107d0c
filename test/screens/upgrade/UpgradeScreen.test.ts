import { fireEvent, screen } from '@testing-library/react-native';

import type { PlanId } from '@/schemas/upgrade';
import { createTestDevice } from '@test/support/createTestDevice';
import { openUpgradeScreen, renderAppWithAds, startApp } from '@test/support/upgradeFixtures';
import { flushEffects, pressButton, pressControl, runInApp } from '@test/support/userActions';

const PURCHASE_FAILURE_PATTERN = /The store didn’t confirm the purchase/;

async function renderUpgradeScreen(entitlements: PlanId[] = [], billingState = {}) {
  const { billing } = await renderAppWithAds(entitlements);
  billing.store.setState(billingState);
  await openUpgradeScreen();
  return billing;
}

describe('plans', () => {
  test('shows the price that the app store returns', async () => {
    await renderUpgradeScreen([], { plans: [{ id: 'yearly', formattedPrice: '6,49 €' }] });

    expect(screen.getByRole('radio')).toHaveAccessibleName('Yearly, 6,49 €, Renews every year');
  });

  test('shows a loading state until the app store answers', async () => {
    await renderUpgradeScreen([], { response: 'timeout' });

    expect(screen.getByRole('progressbar', { name: 'Loading plans' })).toBeOnTheScreen();
  });

  test('reports a failure after 10 seconds without an answer', async () => {
    await renderUpgradeScreen([], { response: 'timeout' });

    await flushEffects(10_000);

    expect(screen.getByText('Plans didn’t load')).toBeOnTheScreen();
  });

  test('Retry loads the plans after a failure', async () => {
    const billing = await renderUpgradeScreen([], { response: 'fail' });
    billing.store.setState({ response: 'succeed' });

    await pressButton('Retry');

    expect(screen.getAllByRole('radio')).toHaveLength(3);
  });

  test('offers nothing to buy or restore when billing is null', async () => {
    await startApp(await createTestDevice({ billing: null }));

    await openUpgradeScreen();

    expect(screen.getByText('Purchases aren’t available')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Buy|Subscribe|Restore/ })).toBeNull();
  });
});

describe('purchase', () => {
  test('thanks the buyer and names the selected plan', async () => {
    await renderUpgradeScreen();

    await pressControl('radio', /^Yearly/);
    await pressButton('Subscribe for $5.99 a year');

    expect(screen.getByRole('heading', { name: 'Thank you' })).toBeOnTheScreen();
    expect(screen.getByText('Yearly plan')).toBeOnTheScreen();
  });

  test('shows a busy button until the app store answers', async () => {
    const billing = await renderUpgradeScreen();
    billing.store.setState({ response: 'timeout' });

    await runInApp(() => void fireEvent.press(screen.getByRole('button', { name: /^Buy/ })));

    expect(screen.getByRole('button', { name: 'Waiting for the store…' })).toBeBusy();
  });

  test('a double tap starts one purchase', async () => {
    const purchaseSpy = jest.spyOn(await renderUpgradeScreen(), 'purchase');
    const buyButton = screen.getByRole('button', { name: /^Buy/ });

    await runInApp(() => {
      fireEvent.press(buyButton);
      fireEvent.press(buyButton);
    });

    expect(purchaseSpy).toHaveBeenCalledTimes(1);
  });

  test('a cancellation returns to the plans without an error', async () => {
    await renderUpgradeScreen([], { purchaseStatus: 'cancelled' });

    await pressButton('Buy for $14.99');

    expect(screen.getByRole('button', { name: 'Buy for $14.99' })).toBeEnabled();
    expect(screen.queryByText(PURCHASE_FAILURE_PATTERN)).toBeNull();
  });

  test.each(['fail', 'timeout'] as const)('reports an error on %s', async (response) => {
    const billing = await renderUpgradeScreen();
    billing.store.setState({ response });

    await runInApp(
      () => void fireEvent.press(screen.getByRole('button', { name: /^Buy/ })),
      120_000,
    );

    expect(screen.getByText(PURCHASE_FAILURE_PATTERN)).toBeOnTheScreen();
  });

  test('explains a payment that awaits approval', async () => {
    await renderUpgradeScreen([], { purchaseStatus: 'pending' });

    await pressButton('Buy for $14.99');

    expect(screen.getByText(/waiting for approval/)).toBeOnTheScreen();
  });

  test('a subscriber can switch to Lifetime', async () => {
    await renderUpgradeScreen(['monthly']);

    await pressButton('Switch to Lifetime');
    await pressButton('Buy for $14.99');

    expect(screen.getByText('Lifetime plan')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Buy/ })).toBeNull();
  });

  test('warns a Lifetime owner who also has a subscription', async () => {
    await renderUpgradeScreen(['monthly', 'lifetime']);

    expect(screen.getByText(/subscription you no longer need/)).toBeOnTheScreen();
  });
});

describe('Restore purchases', () => {
  test('shows the restored plan', async () => {
    await renderUpgradeScreen([], { entitlements: ['lifetime'] });

    await pressButton('Restore purchases');

    expect(screen.getByText('Purchase restored')).toBeOnTheScreen();
    expect(screen.getByText('Lifetime plan')).toBeOnTheScreen();
  });

  test('says when the account owns nothing', async () => {
    await renderUpgradeScreen();

    await pressButton('Restore purchases');

    expect(screen.getByText(/No purchases found/)).toBeOnTheScreen();
  });

  test('reports a failure', async () => {
    await renderUpgradeScreen([], { response: 'fail' });

    await pressButton('Restore purchases');

    expect(screen.getByText(/Couldn’t restore your purchases/)).toBeOnTheScreen();
  });
});
