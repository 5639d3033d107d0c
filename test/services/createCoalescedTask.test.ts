import { createCoalescedTask } from '@/services/createCoalescedTask';

async function startOneSecondTask() {
  const task = jest.fn(() => new Promise<void>((resolve) => setTimeout(resolve, 1000)));
  const requestRun = createCoalescedTask(task);
  void requestRun();
  await jest.advanceTimersByTimeAsync(0);
  return { task, requestRun };
}

test('calls in one tick share a run', async () => {
  const task = jest.fn(async () => undefined);
  const requestRun = createCoalescedTask(task);

  await Promise.all([requestRun(), requestRun(), requestRun()]);

  expect(task).toHaveBeenCalledTimes(1);
});

test('a second run does not start during the first', async () => {
  const { task, requestRun } = await startOneSecondTask();

  void requestRun();
  await jest.advanceTimersByTimeAsync(999);

  expect(task).toHaveBeenCalledTimes(1);
});

test('calls during a run cause one further run', async () => {
  const { task, requestRun } = await startOneSecondTask();

  void requestRun();
  void requestRun();
  await jest.runAllTimersAsync();

  expect(task).toHaveBeenCalledTimes(2);
});

test('a failed run rejects its caller', async () => {
  const requestRun = createCoalescedTask(() => Promise.reject(new Error('schedule failed')));

  await expect(requestRun()).rejects.toThrow('schedule failed');
});

test('a failed run does not prevent the next', async () => {
  const task = jest.fn(async () => undefined).mockRejectedValueOnce(new Error('schedule failed'));
  const requestRun = createCoalescedTask(task);
  await Promise.allSettled([requestRun()]);

  await requestRun();

  expect(task).toHaveBeenCalledTimes(2);
});
