import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const memosTable = sqliteTable('memos', {
  id: text('id').primaryKey(),
  title: text('title').notNull(),
  body: text('body').notNull(),
  pinned: integer('pinned', { mode: 'boolean' }).notNull(),
  updatedAt: text('updated_at').notNull(),
});

export const quotesTable = sqliteTable('quotes', {
  id: text('id').primaryKey(),
  text: text('text').notNull(),
  book: text('book').notNull(),
  author: text('author').notNull(),
  page: text('page').notNull(),
  createdAt: text('created_at').notNull(),
});
