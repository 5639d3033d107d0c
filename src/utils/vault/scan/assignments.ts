import { removeSeparators } from '@/utils/vault/removeSeparators';

import { formatCandidate } from './formatCandidate';
import type { ScanCandidate, ScanField, ScanValues } from './ScanCandidate';

/** The user's decision about one candidate. At most one selected assignment targets each field. */
export interface Assignment {
  candidate: ScanCandidate;
  targetField: ScanField;
  isSelected: boolean;
}

/** Selects the first candidate for each field. */
export function createAssignments(candidates: ScanCandidate[]): Assignment[] {
  return candidates.map((candidate) => ({
    candidate,
    targetField: candidate.field,
    isSelected: candidates.find(({ field }) => field === candidate.field) === candidate,
  }));
}

/** Applies `changes` at `changedIndex`, and deselects the other assignments of the same field. */
export function updateAssignment(
  assignments: Assignment[],
  changedIndex: number,
  changes: { isSelected: boolean; targetField?: ScanField },
): Assignment[] {
  const targetField = changes.targetField ?? assignments[changedIndex]?.targetField;
  return assignments.map((assignment, index) => {
    if (index === changedIndex) return { ...assignment, ...changes };
    return assignment.targetField === targetField
      ? { ...assignment, isSelected: false }
      : assignment;
  });
}

/** A current value that differs only in its separators does not count as overwritten. */
export function isOverwrite(
  { candidate, targetField, isSelected }: Assignment,
  currentValues: ScanValues,
): boolean {
  const currentValue = removeSeparators(currentValues[targetField] ?? '');
  return isSelected && currentValue !== '' && currentValue !== removeSeparators(candidate.value);
}

export function getAssignedValues(assignments: Assignment[]): ScanValues {
  return Object.fromEntries(
    assignments
      .filter(({ isSelected }) => isSelected)
      .map(({ candidate, targetField }) => [targetField, formatCandidate(candidate)]),
  );
}
