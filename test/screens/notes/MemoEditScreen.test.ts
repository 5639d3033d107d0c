import { screen } from '@testing-library/react-native';

import { createTestServices } from '@test/support/createTestDevice';
import { getTexts } from '@test/support/getTexts';
import { renderNotes } from '@test/support/renderNotes';
import { enterText, flushEffects, pressButton, runInApp } from '@test/support/userActions';

async function openNewMemo() {
  const services = await renderNotes();
  await pressButton('New memo');
  return services;
}

async function openStoredMemo() {
  const services = await renderNotes({ memos: [{ title: 'Soup', body: 'More cumin' }] });
  await pressButton(/Soup/);
  return services;
}

async function editWithFullDisk() {
  const services = await openStoredMemo();
  services.device.sqlite.store.setState({ isDiskFull: true });
  await enterText('Memo', 'Less cumin');
  await flushEffects(500);
  return services;
}

test('one tap opens the editor with the body focused', async () => {
  await openNewMemo();

  expect(screen.getByLabelText('Memo')).toHaveProp('autoFocus', true);
});

test('saves while typing', async () => {
  const { memos } = await openNewMemo();

  await enterText('Memo', 'Level 3');
  await flushEffects(500);

  expect(memos.store.getState()).toMatchObject([{ body: 'Level 3' }]);
});

test.each(['Back', 'Done'])('saves on leaving with %s', async (buttonName) => {
  await openNewMemo();
  await enterText('Memo', 'Level 3');

  await pressButton(buttonName);

  expect(screen.getByRole('button', { name: /Level 3/ })).toBeOnTheScreen();
});

test('text typed just before the app goes to the background exists after a restart', async () => {
  const { device } = await openNewMemo();
  await enterText('Memo', 'Level 3');

  await runInApp(() => device.fakes.appLifecycle.emitEvent('background'));

  // The screen stays mounted, because a terminated process runs no cleanup.
  const { memos } = await createTestServices(device);
  expect(memos.store.getState()).toMatchObject([{ body: 'Level 3' }]);
});

test('replaces a line break in a pasted title with a space', async () => {
  await openNewMemo();

  await enterText('Title', 'Lentil\nsoup');

  expect(screen.getByLabelText('Title')).toHaveProp('value', 'Lentil soup');
});

test('leaving without a change keeps the edit time', async () => {
  await openStoredMemo();

  await pressButton('Back');

  expect(screen.getByText('Dec 1, 2026')).toBeOnTheScreen();
});

test('discards a new memo that has only whitespace', async () => {
  await openNewMemo();
  await enterText('Memo', ' \n');

  await pressButton('Back');

  expect(screen.getByText('No memos yet')).toBeOnTheScreen();
});

test('Undo restores a memo whose text was cleared', async () => {
  await openStoredMemo();
  await enterText('Title', '');
  await enterText('Memo', '');
  await pressButton('Back');

  await pressButton('Undo');

  expect(screen.getByText('More cumin')).toBeOnTheScreen();
});

test('a pinned memo moves to the top of the list', async () => {
  await renderNotes({
    memos: [{ title: 'Older' }, { title: 'Newer', updatedAt: '2027-01-01T00:00:00.000Z' }],
  });
  await pressButton(/Older/);

  await pressButton('Pin memo');
  await pressButton('Back');

  expect(getTexts(/Older|Newer/)).toEqual(['Older', 'Newer']);
});

test('shares the text as it is typed', async () => {
  const { device } = await openStoredMemo();
  await enterText('Memo', 'Less cumin');

  await pressButton('Share memo');

  expect(device.fakes.latestCalls.getState().sharedText).toBe('Soup\n\nLess cumin');
});

test('a deleted memo is not saved again by its pending change', async () => {
  await openStoredMemo();
  await enterText('Memo', 'Less cumin');

  await pressButton('Delete memo');
  await flushEffects(500);

  expect(screen.getByText('No memos yet')).toBeOnTheScreen();
});

test('Undo restores a deleted memo', async () => {
  await openStoredMemo();
  await pressButton('Delete memo');

  await pressButton('Undo');

  expect(screen.getByText('More cumin')).toBeOnTheScreen();
});

test('past 100,000 characters it states the limit and keeps the previous text', async () => {
  await openStoredMemo();

  await enterText('Memo', 'a'.repeat(100_001));

  expect(screen.getByText(/holds up to 100,000 characters/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Memo')).toHaveDisplayValue('More cumin');
});

describe('with a full disk', () => {
  test('keeps the text and shows that it is not saved', async () => {
    await editWithFullDisk();

    expect(screen.getByText('Not saved')).toBeOnTheScreen();
    expect(screen.getByLabelText('Memo')).toHaveDisplayValue('Less cumin');
  });

  test('asks before leaving', async () => {
    await editWithFullDisk();

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('the list shows the stored text after the change is discarded', async () => {
    await editWithFullDisk();
    await pressButton('Back');

    await pressButton('Discard');

    expect(screen.getByText('More cumin')).toBeOnTheScreen();
  });

  test('Try again saves once there is space', async () => {
    const { device, memos } = await editWithFullDisk();
    device.sqlite.store.setState({ isDiskFull: false });

    await pressButton('Retry');

    expect(memos.store.getState()).toMatchObject([{ body: 'Less cumin' }]);
  });
});
