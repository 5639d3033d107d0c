import { memo, type ReactNode } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { CheckCircle } from '@/components/ui/CheckCircle';
import { Row } from '@/components/ui/Row';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/providers/ServicesContext';
import { formatBirthday } from '@/utils/birthdays/birthdayText';
import type { ImportCandidate } from '@/utils/birthdays/planContactImport';

import { LunarBadge } from '../LunarBadge';

interface CandidateRowProps {
  candidate: ImportCandidate;
  isSelected: boolean;
  onChange: (candidates: ImportCandidate[], isSelected: boolean) => void;
}

export const CandidateRow = memo(function CandidateRow({
  candidate,
  isSelected,
  onChange,
}: CandidateRowProps): ReactNode {
  const { haptics } = useServices().adapters;
  const dateText = formatBirthday(candidate, useFormatters());
  const subtitle = candidate.hasPlaceholderDate ? `${dateText} · may not be real` : dateText;
  return (
    <Row
      role="checkbox"
      aria-label={`${candidate.name}, ${subtitle}`}
      aria-checked={isSelected}
      title={candidate.name}
      subtitle={subtitle}
      titleBadge={<LunarBadge birthday={candidate} />}
      leading={<Avatar name={candidate.name} />}
      trailing={<CheckCircle isChecked={isSelected} />}
      onPress={() => {
        haptics.playImpact();
        onChange([candidate], !isSelected);
      }}
    />
  );
});
