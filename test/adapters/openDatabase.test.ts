import { sql } from 'drizzle-orm';

import { openDatabase } from '@/adapters/openDatabase';

const mockPrepareSync = jest.fn((_sqlText: string) => ({
  executeSync: () => ({ changes: 1, lastInsertRowId: 1 }),
}));

jest.mock('expo-sqlite', () => ({ openDatabaseSync: () => ({ prepareSync: mockPrepareSync }) }));

test('each call returns the same connection', () => {
  expect(openDatabase()).toBe(openDatabase());
});

test('prepares one native statement for each distinct query', () => {
  const database = openDatabase();

  database.run(sql`DELETE FROM memos WHERE id = ${'first'}`);
  database.run(sql`DELETE FROM quotes WHERE id = ${'first'}`);
  database.run(sql`DELETE FROM memos WHERE id = ${'second'}`);

  expect(mockPrepareSync.mock.calls).toEqual([
    ['DELETE FROM memos WHERE id = ?'],
    ['DELETE FROM quotes WHERE id = ?'],
  ]);
});
