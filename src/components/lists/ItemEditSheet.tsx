import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { attemptUndoableWrite, attemptWrite } from '@/components/ui/attemptAction';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { MIN_TOUCH_SIZE } from '@/constants/theme';
import { useItemForm } from '@/hooks/lists/useItemForm';
import { useSingleWrite } from '@/hooks/useSingleWrite';
import { useServices } from '@/providers/ServicesContext';
import type { ItemInput } from '@/schemas/listForms';
import type { List, ListItem } from '@/schemas/lists';

import { ItemAmountFields } from './ItemAmountFields';
import { ReminderField } from './ReminderField';
import { ReminderPicker } from './ReminderPicker';

interface ItemEditSheetProps {
  list: List;
  item: ListItem;
  onClose: () => void;
}

export function ItemEditSheet({ list, item, onClose }: ItemEditSheetProps): ReactNode {
  const { listItems, reminders } = useServices();
  const form = useItemForm(item);
  const reminderAt = useWatch({ control: form.control, name: 'reminderAt' });
  const { isDirty, errors, submitCount } = form.formState;
  const writeOnce = useSingleWrite();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isShopping = list.kind === 'shopping';

  function saveItem(input: ItemInput): void {
    if (!writeOnce(() => attemptWrite(() => listItems.updateItem(item, input)))) return;
    onClose();
    const hasNewReminder = input.reminderAt !== null && input.reminderAt !== item.reminderAt;
    if (hasNewReminder) void reminders.requestPermission();
  }

  const submitForm = form.handleSubmit(saveItem);

  function deleteItem(): void {
    const message = `Deleted “${item.name}”`;
    const write = (): (() => void) => listItems.deleteItems(list.id, [item.id]);
    if (writeOnce(() => attemptUndoableWrite(message, write))) onClose();
  }

  function setReminder(value: ListItem['reminderAt']): void {
    form.setValue('reminderAt', value, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      <Sheet
        title={isShopping ? 'Edit item' : 'Edit task'}
        // Focus scrolls an invalid text field into view, but the reminder chips cannot take focus.
        scrollToEndKey={errors.reminderAt && submitCount}
        headerAction={
          <IconButton
            icon="trash-outline"
            label="Delete item"
            variant="danger"
            onPress={deleteItem}
          />
        }
        footer={<Button label="Save" onPress={submitForm} />}
        hasUnsavedChanges={isDirty}
        onClose={onClose}
      >
        <FormTextField
          form={form}
          name="name"
          label="Name"
          nextName={isShopping ? 'quantity' : 'note'}
        />
        {isShopping && <ItemAmountFields form={form} />}
        <FormTextField
          form={form}
          name="note"
          label="Note"
          placeholder={isShopping ? 'Brand, size, aisle…' : 'Anything to remember…'}
          multiline
          style={styles.note}
        />
        {!list.isTemplate && (
          <ReminderField
            reminderAt={reminderAt}
            isItemChecked={item.checked}
            error={errors.reminderAt?.message}
            onChange={setReminder}
            onOpenPicker={() => setIsPickerOpen(true)}
          />
        )}
      </Sheet>
      {isPickerOpen && (
        <ReminderPicker
          reminderAt={reminderAt}
          onChange={setReminder}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { minHeight: MIN_TOUCH_SIZE, maxHeight: 140, paddingTop: 13 },
});
