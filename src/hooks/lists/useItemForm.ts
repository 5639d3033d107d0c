import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import {
  createItemFormSchema,
  getItemFormValues,
  type ItemFormValues,
  type ItemInput,
} from '@/schemas/listForms';
import type { ListItem } from '@/schemas/lists';

import { usePriceFormat } from './usePriceFormat';

export type ItemForm = UseFormReturn<ItemFormValues, unknown, ItemInput>;

export function useItemForm(item: ListItem): ItemForm {
  const format = usePriceFormat();
  return useForm({
    resolver: zodResolver(createItemFormSchema(format, item.reminderAt)),
    defaultValues: getItemFormValues(item, format),
  });
}
