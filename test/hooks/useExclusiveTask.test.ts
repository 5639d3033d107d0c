import { act, renderHook } from '@testing-library/react-native';

import { useExclusiveTask } from '@/hooks/useExclusiveTask';

test('ignores a second call while the task is running', async () => {
  const { runTask } = renderHook(useExclusiveTask).result.current;
  const task = jest.fn(async () => undefined);

  await act(() => Promise.all([runTask(task), runTask(task)]));

  expect(task).toHaveBeenCalledTimes(1);
});

test('is idle after a task throws synchronously', async () => {
  const { result } = renderHook(useExclusiveTask);
  const task = () => {
    throw new Error('native module is not linked');
  };

  await act(() => Promise.allSettled([result.current.runTask(task)]));

  expect(result.current.isRunning).toBe(false);
});
