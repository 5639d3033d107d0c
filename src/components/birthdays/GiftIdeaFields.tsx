import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';

import { attemptUndoableWrite } from '@/components/ui/attemptAction';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionTitle } from '@/components/ui/SectionTitle';
import type { PersonForm } from '@/hooks/birthdays/usePersonForm';

import { GiftIdeaRow } from './GiftIdeaRow';
import { NewGiftIdeaRow } from './NewGiftIdeaRow';

interface GiftIdeaFieldsProps {
  form: PersonForm;
}

/** Gift ideas are part of the form, and are saved with the person. */
export function GiftIdeaFields({ form }: GiftIdeaFieldsProps): ReactNode {
  const { fields, append, insert, remove } = useFieldArray({
    control: form.control,
    name: 'giftIdeas',
  });

  function deleteGiftIdea(index: number): void {
    const giftIdea = form.getValues(`giftIdeas.${index}`);
    attemptUndoableWrite('Gift idea removed', () => {
      remove(index);
      return () => insert(index, giftIdea, { shouldFocus: false });
    });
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
