import { createTestServices } from '@test/support/createTestDevice';
import { createMemo, createServicesWithNotes } from '@test/support/noteFixtures';

const SOUP_MEMO = createMemo({ title: 'Soup', body: 'More cumin' });

test('orders pinned memos first, then the most recently edited', async () => {
  const { memos } = await createServicesWithNotes({
    memos: [
      { title: 'Newer', updatedAt: '2026-03-01T00:00:00.000Z' },
      { title: 'Pinned', updatedAt: '2026-01-01T00:00:00.000Z', pinned: true },
      { title: 'Older', updatedAt: '2026-02-01T00:00:00.000Z' },
    ],
  });

  expect(memos.store.getState().map(({ title }) => title)).toEqual(['Pinned', 'Newer', 'Older']);
});

test('moves an edited memo below the pinned ones', async () => {
  const { memos } = await createServicesWithNotes({
    memos: [SOUP_MEMO, { title: 'Other' }, { title: 'Pinned', pinned: true }],
  });

  memos.saveMemo({ ...SOUP_MEMO, body: 'Less cumin' });

  expect(memos.store.getState().map(({ title }) => title)).toEqual(['Pinned', 'Soup', 'Other']);
});

test('keeps updatedAt when only pinned changes', async () => {
  const { memos } = await createServicesWithNotes({ memos: [SOUP_MEMO] });

  memos.saveMemo({ ...SOUP_MEMO, pinned: true });

  expect(memos.store.getState()).toEqual([{ ...SOUP_MEMO, pinned: true }]);
});

test('stores the body exactly as it was typed', async () => {
  const { memos, device } = await createTestServices();
  const body = "  '); DROP TABLE memos; --\n100% 饺子 🎂\n";
  memos.saveMemo(createMemo({ body }));

  const restartedServices = await createTestServices(device);

  expect(restartedServices.memos.store.getState()).toMatchObject([{ body }]);
});

test('deletes a memo that is saved with only whitespace', async () => {
  const { memos } = await createServicesWithNotes({ memos: [SOUP_MEMO] });

  memos.saveMemo({ ...SOUP_MEMO, title: ' ', body: '\n' });

  expect(memos.store.getState()).toEqual([]);
});

test('undoing a deletion stores the memo unchanged', async () => {
  const { memos } = await createServicesWithNotes({ memos: [SOUP_MEMO] });
  const undoDeletion = memos.deleteMemo(SOUP_MEMO.id);

  undoDeletion();

  memos.invalidateState();
  expect(memos.store.getState()).toEqual([SOUP_MEMO]);
});

test('undoing a deletion does not overwrite a later memo with the same id', async () => {
  const { memos } = await createServicesWithNotes({ memos: [SOUP_MEMO] });
  const undoDeletion = memos.deleteMemo(SOUP_MEMO.id);
  memos.saveMemo({ ...SOUP_MEMO, body: 'Later text' });

  undoDeletion();

  expect(memos.store.getState()).toMatchObject([{ body: 'Later text' }]);
});

test('leaves the store unchanged when a write fails', async () => {
  const { memos, device } = await createServicesWithNotes({ memos: [SOUP_MEMO] });
  device.sqlite.store.setState({ isDiskFull: true });

  expect(() => memos.saveMemo({ ...SOUP_MEMO, body: 'Less cumin' })).toThrow();

  expect(memos.store.getState()).toEqual([SOUP_MEMO]);
});
