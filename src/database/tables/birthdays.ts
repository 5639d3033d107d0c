import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { CALENDARS, type ReminderOffset } from '@/constants/birthdays';

export const peopleTable = sqliteTable('people', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  calendar: text('calendar', { enum: CALENDARS }).notNull(),
  month: integer('month').notNull(),
  day: integer('day').notNull(),
  year: integer('year'),
  leapMonth: integer('leap_month', { mode: 'boolean' }).notNull(),
  offsets: text('offsets', { mode: 'json' }).$type<ReminderOffset[]>().notNull(),
  remindTime: text('remind_time').notNull(),
  contactId: text('contact_id'),
});

export const giftIdeasTable = sqliteTable(
  'gift_ideas',
  {
    id: text('id').primaryKey(),
    personId: text('person_id')
      .notNull()
      .references(() => peopleTable.id, { onDelete: 'cascade' }),
    text: text('text').notNull(),
    given: integer('given', { mode: 'boolean' }).notNull(),
    position: integer('position').notNull(),
  },
  (table) => [index('gift_ideas_person_id').on(table.personId)],
);
