import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { attemptUndoableWrite, attemptWrite } from '@/components/ui/attemptAction';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { LeaveGuardDialog } from '@/components/ui/LeaveGuardDialog';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { showToast } from '@/components/ui/showToast';
import { usePersonForm } from '@/hooks/birthdays/usePersonForm';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSingleWrite } from '@/hooks/useSingleWrite';
import { useServices } from '@/providers/ServicesContext';
import type { Person, PersonInput } from '@/schemas/birthdays';

import { BirthDateFields } from './BirthDateFields';
import { GiftIdeaFields } from './GiftIdeaFields';
import { ReminderFields } from './ReminderFields';

interface PersonEditorProps {
  /** Undefined for a new person. */
  person: Person | undefined;
  onDeleted: (person: Person) => void;
}

export function PersonEditor({ person, onDeleted }: PersonEditorProps): ReactNode {
  const navigation = useNavigation();
  const { birthdays, reminders } = useServices();
  const form = usePersonForm(person);
  const leaveGuard = useLeaveGuard(form.formState.isDirty);
  const writeOnce = useSingleWrite();

  function savePerson(input: PersonInput): void {
    const write = (): unknown =>
      person ? birthdays.updatePerson({ ...input, id: person.id }) : birthdays.addPerson(input);
    if (!writeOnce(() => attemptWrite(write))) return;
    showToast({ message: 'Birthday saved' });
    if (input.offsets.length > 0) void reminders.requestPermission();
    leaveGuard.leaveScreen();
  }

  function deletePerson(savedPerson: Person): void {
    const write = (): (() => void) => birthdays.deletePerson(savedPerson.id);
    if (!writeOnce(() => attemptUndoableWrite(`Deleted ${savedPerson.name}`, write))) return;
    onDeleted(savedPerson);
    leaveGuard.leaveScreen();
  }

  // The invalid field can be scrolled out of view, and a picker cannot take the focus.
  const submitForm = form.handleSubmit(savePerson, () =>
    showToast({ outcome: 'error', message: 'Not saved. Check the marked fields.' }),
  );

  return (
    <Screen>
      <ScreenHeader
        title={person?.name ?? 'New birthday'}
        onBack={navigation.goBack}
        actions={<Button label="Save" isCompact onPress={submitForm} />}
      />
      <ScreenScrollView>
        <FormTextField
          form={form}
          name="name"
          label="Name"
          autoCapitalize="words"
          autoCorrect={false}
          autoFocus={!person}
          returnKeyType="done"
        />
        <BirthDateFields form={form} />
        <ReminderFields form={form} />
        <GiftIdeaFields form={form} />
        {person && (
          <Button
            label="Delete birthday"
            icon="trash-outline"
            variant="dangerLink"
            onPress={() => deletePerson(person)}
          />
        )}
      </ScreenScrollView>
      <LeaveGuardDialog leaveGuard={leaveGuard} />
    </Screen>
  );
}
