import { createMemoEditor } from '@/services/notes/createMemoEditor';
import { createTestServices } from '@test/support/createTestDevice';
import { createMemo } from '@test/support/noteFixtures';

async function createTestEditor() {
  const { memos, device } = await createTestServices();
  return { memos, device, editor: createMemoEditor(memos, createMemo()) };
}

test('saves 500 ms after the first change, although typing continues', async () => {
  const { editor, memos } = await createTestEditor();

  editor.setText('body', 'L');
  jest.advanceTimersByTime(300);
  editor.setText('body', 'Le');
  jest.advanceTimersByTime(200);

  expect(memos.store.getState()).toMatchObject([{ body: 'Le' }]);
});

test('writes consecutive changes once', async () => {
  const { editor, memos } = await createTestEditor();
  const saveMemo = jest.spyOn(memos, 'saveMemo');

  editor.setText('body', 'L');
  editor.setText('body', 'Le');
  jest.advanceTimersByTime(2000);

  expect(saveMemo).toHaveBeenCalledTimes(1);
});

test('updates one memo on each later save', async () => {
  const { editor, memos } = await createTestEditor();
  editor.setText('body', 'Level');
  jest.advanceTimersByTime(500);

  editor.setText('body', 'Level 3');
  jest.advanceTimersByTime(500);

  expect(memos.store.getState()).toMatchObject([{ body: 'Level 3' }]);
});

test('keeps a pin that was set before any text', async () => {
  const { editor, memos } = await createTestEditor();
  editor.togglePinned();

  editor.setText('body', 'Level 3');
  editor.saveDraft();

  expect(memos.store.getState()).toMatchObject([{ pinned: true }]);
});

test('saves a body of exactly 100,000 characters', async () => {
  const { editor, memos } = await createTestEditor();

  editor.setText('body', 'a'.repeat(100_000));
  editor.saveDraft();

  expect(memos.store.getState()[0].body).toHaveLength(100_000);
});

test.each([
  ['title', 201],
  ['body', 100_001],
] as const)('rejects a %s of %d characters', async (field, length) => {
  const { editor } = await createTestEditor();
  editor.setText(field, 'Parking');

  editor.setText(field, 'a'.repeat(length));

  expect(editor.store.getState()).toMatchObject({
    draft: { [field]: 'Parking' },
    rejectedField: field,
  });
});

test('clears rejectedField at the next accepted change', async () => {
  const { editor } = await createTestEditor();
  editor.setText('body', 'a'.repeat(100_001));

  editor.setText('body', 'a');

  expect(editor.store.getState().rejectedField).toBeNull();
});

test('undoing a deletion includes the text that was not yet saved', async () => {
  const { editor, memos } = await createTestEditor();
  editor.setText('body', 'Level 3');
  const undoDeletion = editor.deleteMemo();

  undoDeletion();

  expect(memos.store.getState()).toMatchObject([{ body: 'Level 3' }]);
});

test('ignores a change that arrives after the deletion', async () => {
  const { editor, memos } = await createTestEditor();
  editor.setText('body', 'Levl');
  editor.deleteMemo();

  editor.setText('body', 'Level');
  jest.advanceTimersByTime(500);

  expect(memos.store.getState()).toEqual([]);
});
