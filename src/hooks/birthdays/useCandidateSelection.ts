import { useCallback, useState } from 'react';

import type { ImportCandidate } from '@/utils/birthdays/planContactImport';

interface CandidateSelection {
  isSelected: (candidate: ImportCandidate) => boolean;
  setSelected: (candidates: ImportCandidate[], isSelected: boolean) => void;
}

/** Preselects each candidate with a real date. The user's choices outlive a new lookup. */
export function useCandidateSelection(): CandidateSelection {
  const [choicesById, setChoicesById] = useState(() => new Map<string, boolean>());
  const setSelected = useCallback((candidates: ImportCandidate[], isSelected: boolean) => {
    setChoicesById((previousChoices) => {
      const choices = new Map(previousChoices);
      for (const { contactId } of candidates) choices.set(contactId, isSelected);
      return choices;
    });
  }, []);
  return {
    isSelected: ({ contactId, hasPlaceholderDate }) =>
      choicesById.get(contactId) ?? !hasPlaceholderDate,
    setSelected,
  };
}
