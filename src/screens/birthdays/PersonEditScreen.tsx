import { type ReactNode, useState } from 'react';

import { PersonEditor } from '@/components/birthdays/PersonEditor';
import { NotFoundView } from '@/components/ui/NotFoundView';
import { useStoreState } from '@/hooks/useStoreState';
import type { ScreenProps } from '@/navigation/routes';
import { useServices } from '@/providers/ServicesContext';
import type { Person } from '@/schemas/birthdays';

export function PersonEditScreen({ route }: ScreenProps<'PersonEdit'>): ReactNode {
  const { personId } = route.params;
  const storedPerson = useStoreState(useServices().birthdays.store, (people) =>
    people.find(({ id }) => id === personId),
  );
  // Keeps the form on screen during the closing animation that follows a deletion.
  const [deletedPerson, setDeletedPerson] = useState<Person>();
  const person = storedPerson ?? deletedPerson;
  if (personId && !person) return <NotFoundView subject="Birthday" />;
  return <PersonEditor person={person} onDeleted={setDeletedPerson} />;
}
