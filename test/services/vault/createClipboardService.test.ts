import { createTestServices } from '@test/support/createTestDevice';

async function copySecret() {
  const { clipboard, device } = await createTestServices();
  await clipboard.copySecret('hunter2');
  return {
    clipboard,
    device,
    getCopiedSecret: () => device.fakes.latestCalls.getState().copiedSecret,
  };
}

test('asks the system to clear the secret after 30 seconds', async () => {
  const { getCopiedSecret } = await copySecret();

  expect(getCopiedSecret()).toEqual({ text: 'hunter2', timeoutMs: 30_000 });
});

test('clears the secret after 30 seconds in the foreground', async () => {
  const { getCopiedSecret } = await copySecret();

  await jest.advanceTimersByTimeAsync(30_000);

  expect(getCopiedSecret()).toBeNull();
});

test('clears an expired secret on resume, when timers were paused', async () => {
  const { getCopiedSecret, device } = await copySecret();

  jest.setSystemTime(Date.now() + 30_000);
  device.fakes.appLifecycle.emitEvent('resume');

  expect(getCopiedSecret()).toBeNull();
});

test('a second copy restarts the timeout', async () => {
  const { getCopiedSecret, clipboard } = await copySecret();
  await jest.advanceTimersByTimeAsync(20_000);

  await clipboard.copySecret('4242');
  await jest.advanceTimersByTimeAsync(29_000);

  expect(getCopiedSecret().text).toBe('4242');
});
