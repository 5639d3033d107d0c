import { z } from 'zod';

import {
  LIST_ICONS,
  LIST_KINDS,
  LIST_TINTS,
  MAX_ITEM_NAME_LENGTH,
  MAX_LIST_TITLE_LENGTH,
  MAX_QUANTITY,
  MAX_UNIT_PRICE,
} from '@/constants/lists';

import {
  createRequiredTextSchema,
  idSchema,
  localDateTimeSchema,
  storedTextSchema,
  timestampSchema,
} from './common';

const PRICE_LIMIT_MESSAGE = `Prices go up to ${MAX_UNIT_PRICE.toLocaleString()}`;

export const listSchema = z.object({
  id: idSchema,
  title: createRequiredTextSchema('Give the list a name', MAX_LIST_TITLE_LENGTH),
  kind: z.enum(LIST_KINDS),
  icon: z.enum(LIST_ICONS),
  tint: z.enum(LIST_TINTS),
  budgetCents: z.int().nonnegative().nullable(),
  hideChecked: z.boolean(),
  isTemplate: z.boolean(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const listItemSchema = z.object({
  id: idSchema,
  listId: idSchema,
  name: createRequiredTextSchema('Give the item a name', MAX_ITEM_NAME_LENGTH),
  quantity: z
    .number()
    .positive('Enter more than 0')
    .max(MAX_QUANTITY, `Enter ${MAX_QUANTITY} or less`),
  unitPrice: z
    .number()
    .min(-MAX_UNIT_PRICE, PRICE_LIMIT_MESSAGE)
    .max(MAX_UNIT_PRICE, PRICE_LIMIT_MESSAGE)
    .nullable(),
  checked: z.boolean(),
  position: z.int().nonnegative(),
  note: storedTextSchema,
  reminderAt: localDateTimeSchema.nullable(),
});

export const itemHistorySchema = listItemSchema.pick({ name: true, unitPrice: true }).extend({
  normalizedName: z.string(),
  listKind: listSchema.shape.kind,
  lastUsedAt: timestampSchema,
});

export type ItemHistoryEntry = z.infer<typeof itemHistorySchema>;
export type List = z.infer<typeof listSchema>;
export type ListItem = z.infer<typeof listItemSchema>;
