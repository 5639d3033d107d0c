import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { attemptWrite } from '@/components/ui/attemptAction';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/FormTextField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { DEFAULT_LIST_ICONS } from '@/constants/lists';
import { usePriceFormat } from '@/hooks/lists/usePriceFormat';
import { useSingleWrite } from '@/hooks/useSingleWrite';
import { createListFormSchema, getListFormValues, type ListInput } from '@/schemas/listForms';

import { ListAppearanceFields } from './ListAppearanceFields';

const KIND_OPTIONS = [
  { value: 'shopping', label: 'Shopping', icon: DEFAULT_LIST_ICONS.shopping },
  { value: 'todo', label: 'To-do', icon: DEFAULT_LIST_ICONS.todo },
] as const;

const KIND_HINTS: Record<ListInput['kind'], string> = {
  shopping: 'Adds up the prices you type.',
  todo: 'Keeps each line just as you type it.',
};

interface ListFormSheetProps {
  title: string;
  submitLabel: string;
  initialValues: ListInput;
  focusedField?: 'title' | 'budget';
  onSubmit: (input: ListInput) => void;
  onClose: () => void;
}

export function ListFormSheet({
  title,
  submitLabel,
  initialValues,
  focusedField = 'title',
  onSubmit,
  onClose,
}: ListFormSheetProps): ReactNode {
  const format = usePriceFormat();
  const form = useForm({
    resolver: zodResolver(createListFormSchema(format)),
    defaultValues: getListFormValues(initialValues, format),
  });
  const [kind, icon, tint] = useWatch({ control: form.control, name: ['kind', 'icon', 'tint'] });
  const writeOnce = useSingleWrite();

  const submitForm = form.handleSubmit((input) => {
    if (writeOnce(() => attemptWrite(() => onSubmit(input)))) onClose();
  });

  function setKind(nextKind: ListInput['kind']): void {
    form.setValue('kind', nextKind, { shouldDirty: true });
    if (icon === DEFAULT_LIST_ICONS[kind])
      form.setValue('icon', DEFAULT_LIST_ICONS[nextKind], { shouldDirty: true });
    // A to-do list hides the budget field, where an invalid value would block saving.
    if (nextKind === 'todo') form.resetField('budget');
  }

  return (
    <Sheet
      title={title}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label={submitLabel} onPress={submitForm} />}
    >
      <FormTextField
        form={form}
        name="title"
        label="List name"
        placeholder={kind === 'shopping' ? 'Weekly shop' : 'This weekend'}
        autoFocus={focusedField === 'title'}
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      <Field label="Type" hint={KIND_HINTS[kind]}>
        <SegmentedControl options={KIND_OPTIONS} value={kind} onChange={setKind} />
      </Field>
      {kind === 'shopping' && (
        <FormTextField
          form={form}
          name="budget"
          label="Budget"
          prefix={format.currencySymbol}
          placeholder="Optional"
          keyboardType="decimal-pad"
          autoFocus={focusedField === 'budget'}
          returnKeyType="done"
          onSubmitEditing={() => submitForm()}
        />
      )}
      <ListAppearanceFields
        icon={icon}
        tint={tint}
        onIconChange={(value) => form.setValue('icon', value, { shouldDirty: true })}
        onTintChange={(value) => form.setValue('tint', value, { shouldDirty: true })}
      />
    </Sheet>
  );
}
