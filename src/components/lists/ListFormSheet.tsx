import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { attemptWrite } from '@/components/ui/attemptAction';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { useSingleWrite } from '@/hooks/useSingleWrite';
import { listFormSchema, type ListFormValues } from '@/schemas/lists';

interface ListFormSheetProps {
  title: string;
  submitLabel: string;
  initialValues: ListFormValues;
  onSubmit: (values: ListFormValues) => void;
  onClose: () => void;
}

export function ListFormSheet({
  title,
  submitLabel,
  initialValues,
  onSubmit,
  onClose,
}: ListFormSheetProps): ReactNode {
  const form = useForm({ resolver: zodResolver(listFormSchema), defaultValues: initialValues });
  const writeOnce = useSingleWrite();
  const submitForm = form.handleSubmit((values) => {
    if (writeOnce(() => attemptWrite(() => onSubmit(values)))) onClose();
  });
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
        placeholder="Weekly shop"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
    </Sheet>
  );
}
