import { formatCount } from '@/utils/formatCount';

import type { ContactImportPlan } from './planContactImport';

/** Returns one sentence for each reason that `plan` leaves contacts out. */
export function describeSkippedContacts(plan: ContactImportPlan): string[] {
  const sentences: string[] = [];
  if (plan.alreadyImportedCount > 0) {
    const subject = formatCount(plan.alreadyImportedCount, 'contact is', 'contacts are');
    sentences.push(`${subject} already in your birthdays.`);
  }
  if (plan.unreadableCount > 0) {
    const subject = formatCount(plan.unreadableCount, 'contact has', 'contacts have');
    sentences.push(`${subject} a date that can’t be read.`);
  }
  return sentences;
}
