import { type ReactNode, useEffect } from 'react';
import { useFieldArray } from 'react-hook-form';

import { attemptUndoableWrite } from '@/components/ui/attemptAction';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { hideTaggedToast } from '@/components/ui/showToast';
import type { PersonForm } from '@/hooks/birthdays/usePersonForm';

import { GiftIdeaRow } from './GiftIdeaRow';
import { NewGiftIdeaRow } from './NewGiftIdeaRow';

const UNDO_TOAST_TAG = 'giftIdea';

interface GiftIdeaFieldsProps {
  form: PersonForm;
}

/** Gift ideas are part of the form, and are saved with the person. */
export function GiftIdeaFields({ form }: GiftIdeaFieldsProps): ReactNode {
  const { fields, append, insert, remove } = useFieldArray({
    control: form.control,
    name: 'giftIdeas',
  });

  // The undo changes the form, so it ends with the form.
  useEffect(() => () => hideTaggedToast(UNDO_TOAST_TAG), []);

  function deleteGiftIdea(index: number): void {
    const giftIdea = form.getValues(`giftIdeas.${index}`);
    const removeFromForm = (): (() => void) => {
      remove(index);
      return () => insert(index, giftIdea, { shouldFocus: false });
    };
    attemptUndoableWrite('Gift idea removed', removeFromForm, UNDO_TOAST_TAG);
  }

  return (
    <>
      <SectionTitle title="Gift ideas" variant="rowTitle" />
      <RowGroup>
        {fields.map(({ id }, index) => (
          <GiftIdeaRow key={id} form={form} index={index} onDelete={() => deleteGiftIdea(index)} />
        ))}
        <NewGiftIdeaRow
          form={form}
          onAdd={(text) => append({ text, given: false }, { shouldFocus: false })}
        />
      </RowGroup>
    </>
  );
}
