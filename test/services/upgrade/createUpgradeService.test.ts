import type { PlanId } from '@/schemas/upgrade';
import {
  createTestDevice,
  createTestServices,
  type TestDevice,
} from '@test/support/createTestDevice';

async function startServices(entitlements: PlanId[] = []) {
  const device = await createTestDevice();
  const { billing } = device.fakes;
  billing.store.setState({ entitlements });
  const { upgrade } = await createTestServices(device);
  await jest.advanceTimersByTimeAsync(0);
  return { upgrade, billing, device };
}

async function resumeApp(device: TestDevice, durationMs = 0) {
  device.fakes.appLifecycle.emitEvent('resume');
  await jest.advanceTimersByTimeAsync(durationMs);
}

function resolveAfterDelay<Value>(value: Value, delayMs: number) {
  return new Promise<Value>((resolve) => setTimeout(resolve, delayMs, value));
}

describe('entitlement checks', () => {
  test('finds an existing purchase on start', async () => {
    const { upgrade } = await startServices(['yearly']);

    expect(upgrade.store.getState()).toEqual({ entitlements: ['yearly'], checkStatus: 'success' });
  });

  test('ranks lifetime above the subscriptions', async () => {
    const { upgrade } = await startServices(['monthly', 'lifetime', 'yearly']);

    expect(upgrade.store.getState().entitlements).toEqual(['lifetime', 'yearly', 'monthly']);
  });

  test('removes a refunded or expired plan on resume', async () => {
    const { upgrade, billing, device } = await startServices(['monthly']);
    billing.store.setState({ entitlements: [] });

    await resumeApp(device);

    expect(upgrade.store.getState().entitlements).toEqual([]);
  });

  test.each(['fail', 'timeout'] as const)('keeps the last known plan on %s', async (response) => {
    const { upgrade, billing, device } = await startServices(['monthly']);
    billing.store.setState({ entitlements: [], response });

    await resumeApp(device, 10_000);

    expect(upgrade.store.getState()).toEqual({ entitlements: ['monthly'], checkStatus: 'failed' });
  });

  test('knows the plan after a restart, before the app store answers', async () => {
    const { billing, device } = await startServices(['lifetime']);
    billing.store.setState({ response: 'timeout' });

    const { upgrade } = await createTestServices(device);

    expect(upgrade.store.getState()).toEqual({ entitlements: ['lifetime'], checkStatus: null });
  });

  test('writes nothing when the plans are unchanged', async () => {
    const { upgrade, device } = await startServices(['lifetime']);
    const writeListener = jest.fn();
    device.sqlite.subscribeToWrites(writeListener);

    await upgrade.checkEntitlements();

    expect(writeListener).not.toHaveBeenCalled();
  });

  test('discards the result of a check that started before a purchase', async () => {
    const { upgrade, billing, device } = await startServices();
    billing.getEntitlements = () => resolveAfterDelay([], 1000);
    await resumeApp(device);

    await upgrade.purchasePlan('lifetime');
    await jest.advanceTimersByTimeAsync(1000);

    expect(upgrade.store.getState().entitlements).toEqual(['lifetime']);
  });
});

describe('loadPlans', () => {
  test('returns the requested plans in the requested order', async () => {
    const { upgrade } = await startServices();

    await expect(upgrade.loadPlans(['lifetime', 'monthly'])).resolves.toEqual([
      { id: 'lifetime', formattedPrice: '$14.99' },
      { id: 'monthly', formattedPrice: '$0.99' },
    ]);
  });

  test('rejects when the app store sells none of the plans', async () => {
    const { upgrade, billing } = await startServices();
    billing.store.setState({ plans: [] });

    await expect(upgrade.loadPlans(['yearly'])).rejects.toThrow('getPlans returned none of yearly');
  });
});

describe('purchasePlan', () => {
  test.each([
    ['purchased', ['yearly']],
    ['pending', []],
    ['cancelled', []],
  ] as const)('after a %s result the entitlements are %j', async (purchaseStatus, expected) => {
    const { upgrade, billing } = await startServices();
    billing.store.setState({ purchaseStatus });

    await upgrade.purchasePlan('yearly');

    expect(upgrade.store.getState().entitlements).toEqual(expected);
  });

  test('grants a purchase that completes after its timeout', async () => {
    const { upgrade, billing } = await startServices();
    billing.purchase = () => resolveAfterDelay({ status: 'purchased' }, 300_000);

    const settlement = Promise.allSettled([upgrade.purchasePlan('lifetime')]);
    await jest.advanceTimersByTimeAsync(300_000);

    await expect(settlement).resolves.toMatchObject([{ status: 'rejected' }]);
    expect(upgrade.store.getState().entitlements).toEqual(['lifetime']);
  });

  test('grants a purchase while the disk is full', async () => {
    const { upgrade, device } = await startServices();
    device.sqlite.store.setState({ isDiskFull: true });

    await upgrade.purchasePlan('lifetime');

    expect(upgrade.store.getState().entitlements).toEqual(['lifetime']);
  });

  test('caches a purchase made on a full disk at the next check', async () => {
    const { upgrade, billing, device } = await startServices();
    device.sqlite.store.setState({ isDiskFull: true });
    await upgrade.purchasePlan('lifetime');
    device.sqlite.store.setState({ isDiskFull: false });

    await resumeApp(device);
    billing.store.setState({ response: 'fail' });
    const restartedServices = await createTestServices(device);

    expect(restartedServices.upgrade.store.getState().entitlements).toEqual(['lifetime']);
  });

  test('rejects when billing is null', async () => {
    const { upgrade } = await createTestServices(await createTestDevice({ billing: null }));

    await expect(upgrade.purchasePlan('lifetime')).rejects.toThrow('adapters.billing is null');
  });
});
