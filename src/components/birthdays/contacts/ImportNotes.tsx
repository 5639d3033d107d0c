import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { describeSkippedContacts } from '@/utils/birthdays/describeSkippedContacts';
import type { ContactImportPlan } from '@/utils/birthdays/planContactImport';

// The contacts API does not report the leap-month flag.
const LEAP_MONTH_NOTE = 'Born in a lunar leap month? Set that after the import.';

interface ImportNotesProps {
  plan: ContactImportPlan;
}

export function ImportNotes({ plan }: ImportNotesProps): ReactNode {
  const hasLunarBirthday = plan.candidates.some(({ calendar }) => calendar === 'lunar');
  const notes = [...describeSkippedContacts(plan), ...(hasLunarBirthday ? [LEAP_MONTH_NOTE] : [])];
  return notes.map((note) => (
    <AppText key={note} variant="caption" color="textSecondary" align="center">
      {note}
    </AppText>
  ));
}
