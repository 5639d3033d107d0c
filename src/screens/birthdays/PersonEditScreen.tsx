import type { ReactNode } from 'react';

import { BirthDateFields } from '@/components/birthdays/BirthDateFields';
import { ReminderFields } from '@/components/birthdays/ReminderFields';
import { attemptWrite } from '@/components/ui/attemptAction';
import { Button } from '@/components/ui/Button';
import { DiscardChangesDialog } from '@/components/ui/DiscardChangesDialog';
import { FormTextField } from '@/components/ui/FormTextField';
import { NotFoundView } from '@/components/ui/NotFoundView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { usePersonForm } from '@/hooks/birthdays/usePersonForm';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSingleWrite } from '@/hooks/useSingleWrite';
import { useStoreState } from '@/hooks/useStoreState';
import type { ScreenProps } from '@/navigation/routes';
import { useServices } from '@/providers/ServicesContext';
import type { PersonInput } from '@/schemas/birthdays';

export function PersonEditScreen({ route, navigation }: ScreenProps<'PersonEdit'>): ReactNode {
  const { personId } = route.params;
  const { birthdays, reminders } = useServices();
  const person = useStoreState(birthdays.store, (people) =>
    people.find(({ id }) => id === personId),
  );
  const form = usePersonForm(person);
  const leaveGuard = useLeaveGuard(form.formState.isDirty);
  const writeOnce = useSingleWrite();

  function savePerson(input: PersonInput): void {
    if (person) birthdays.updatePerson({ ...person, ...input });
    else birthdays.addPerson(input);
    if (input.offsets.length > 0) void reminders.requestPermission();
  }

  const submitForm = form.handleSubmit((input) => {
    if (writeOnce(() => attemptWrite(() => savePerson(input)))) leaveGuard.leaveScreen();
  });

  if (personId && !person) return <NotFoundView subject="Birthday" />;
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
          autoFocus={!person}
        />
        <BirthDateFields form={form} />
        <ReminderFields form={form} />
      </ScreenScrollView>
      {leaveGuard.isConfirming && (
        <DiscardChangesDialog
          onDiscard={leaveGuard.confirmLeave}
          onCancel={leaveGuard.cancelLeave}
        />
      )}
    </Screen>
  );
}
