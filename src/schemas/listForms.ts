import { z } from 'zod';

import { MAX_BUDGET } from '@/constants/lists';
import { roundToCents } from '@/utils/lists/calculateTotals';
import { formatDecimal } from '@/utils/lists/formatDecimal';
import { isReminderOverdue } from '@/utils/lists/itemReminders';
import { getLocalDateTime } from '@/utils/lists/localDateTime';
import { parseDecimal } from '@/utils/lists/parseDecimal';
import { parsePrice, type PriceFormat } from '@/utils/lists/parsePrice';

import { type List, type ListItem, listItemSchema, listSchema } from './lists';

export type ListInput = Pick<List, 'title' | 'kind' | 'icon' | 'tint' | 'budgetCents'>;
export type ListFormValues = Omit<ListInput, 'budgetCents'> & { budget: string };

type ItemAmounts = Pick<ListItem, 'quantity' | 'unitPrice'>;
type ItemAmountTexts = Record<keyof ItemAmounts, string>;
type ItemDetails = Pick<ListItem, 'name' | 'note' | 'reminderAt'>;
export type ItemInput = ItemDetails & ItemAmounts;
export type ItemFormValues = ItemDetails & ItemAmountTexts;

const budgetCentsSchema = z
  .number()
  .min(0.01, 'Enter more than 0, or leave it empty')
  .max(MAX_BUDGET, `Budgets go up to ${MAX_BUDGET.toLocaleString()}`)
  .transform((amount) => roundToCents(amount))
  .nullable();

/** Parses a money field. An empty field gives null. */
function createMoneyTextSchema(format: PriceFormat): z.ZodType<number | null, string> {
  return z
    .string()
    .trim()
    .refine(
      (text) => text === '' || parsePrice(text, format) !== null,
      `Enter an amount, like 12${format.decimalSeparator}50`,
    )
    .transform((text) => parsePrice(text, format));
}

function formatMoneyText(amount: number | null, { decimalSeparator }: PriceFormat): string {
  return amount === null ? '' : formatDecimal(amount, decimalSeparator, 2);
}

export function createListFormSchema(format: PriceFormat): z.ZodType<ListInput, ListFormValues> {
  return listSchema
    .pick({ title: true, kind: true, icon: true, tint: true })
    .extend({ budget: createMoneyTextSchema(format).pipe(budgetCentsSchema) })
    .transform(({ budget, ...fields }) => ({ ...fields, budgetCents: budget }));
}

export function getListFormValues(
  { title, kind, icon, tint, budgetCents }: ListInput,
  format: PriceFormat,
): ListFormValues {
  const budget = formatMoneyText(budgetCents === null ? null : budgetCents / 100, format);
  return { title, kind, icon, tint, budget };
}

export function createItemAmountsSchema(
  format: PriceFormat,
): z.ZodType<ItemAmounts, ItemAmountTexts> {
  return z.object({
    quantity: z
      .string()
      .transform((text) => parseDecimal(text.trim(), format.decimalSeparator))
      .pipe(z.number('Enter a number'))
      .pipe(listItemSchema.shape.quantity),
    unitPrice: createMoneyTextSchema(format).pipe(listItemSchema.shape.unitPrice),
  });
}

/** `savedReminderAt` stays valid after it has passed, so an overdue item can be edited. */
export function createItemFormSchema(
  format: PriceFormat,
  savedReminderAt: ListItem['reminderAt'],
): z.ZodType<ItemInput, ItemFormValues> {
  function isReminderAllowed(reminderAt: ListItem['reminderAt']): boolean {
    if (reminderAt === null || reminderAt === savedReminderAt) return true;
    return !isReminderOverdue(reminderAt, getLocalDateTime(new Date()));
  }

  const { name, note, reminderAt } = listItemSchema.shape;
  return z
    .object({
      name,
      note: note.trim(),
      reminderAt: reminderAt.refine(isReminderAllowed, 'Pick a future time'),
    })
    .and(createItemAmountsSchema(format));
}

export function getItemFormValues(
  { name, note, reminderAt, quantity, unitPrice }: ItemInput,
  format: PriceFormat,
): ItemFormValues {
  return {
    name,
    note,
    reminderAt,
    quantity: formatDecimal(quantity, format.decimalSeparator),
    unitPrice: formatMoneyText(unitPrice, format),
  };
}
