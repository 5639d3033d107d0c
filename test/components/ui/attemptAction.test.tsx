import { screen } from '@testing-library/react-native';
import { View } from 'react-native';

import {
  attemptDeviceAction,
  attemptUndoableWrite,
  attemptWrite,
} from '@/components/ui/attemptAction';
import { renderComponent } from '@test/support/renderComponent';
import { pressButton, runInApp } from '@test/support/userActions';

function throwDiskFullError(): never {
  throw new Error('database or disk is full');
}

beforeEach(() => renderComponent(<View />));

test('a failed write shows an error', async () => {
  await runInApp(() => attemptWrite(throwDiskFullError));

  expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
});

test('a failed undoable write offers no Undo', async () => {
  await runInApp(() => attemptUndoableWrite('Deleted', throwDiskFullError));

  expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
});

test('a failed undo can be retried', async () => {
  const undoWrite = jest.fn().mockImplementationOnce(throwDiskFullError);
  await runInApp(() => attemptUndoableWrite('Deleted', () => undoWrite));
  await pressButton('Undo');

  await pressButton('Undo');

  expect(undoWrite).toHaveReturnedTimes(1);
});

test('a rejected device action shows its failure message', async () => {
  const shareText = jest.fn().mockRejectedValue(new Error('no activity'));

  await runInApp(() => attemptDeviceAction(shareText, 'Couldn’t share.'));

  expect(screen.getByText('Couldn’t share.')).toBeOnTheScreen();
});
