import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { IconIllustration } from '@/components/ui/IconIllustration';
import { describeSkippedContacts } from '@/utils/birthdays/describeSkippedContacts';
import type { ContactImportPlan } from '@/utils/birthdays/planContactImport';

interface NoCandidatesViewProps {
  plan: ContactImportPlan;
}

export function NoCandidatesView({ plan }: NoCandidatesViewProps): ReactNode {
  const navigation = useNavigation();
  const isUpToDate = plan.alreadyImportedCount > 0;
  return (
    <EmptyState
      illustration={<IconIllustration icon={isUpToDate ? 'checkmark-done' : 'calendar-clear'} />}
      title={isUpToDate ? 'Nothing new to import' : 'No birthdays found'}
      message={
        describeSkippedContacts(plan).join(' ') || 'None of these contacts has a birthday saved.'
      }
      action={{
        label: 'Add a birthday',
        icon: 'add',
        onPress: () => navigation.dispatch(StackActions.replace('PersonEdit', {})),
      }}
    />
  );
}
