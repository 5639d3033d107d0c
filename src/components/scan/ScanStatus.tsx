import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import type { IconName } from '@/components/ui/Icon';
import type { ScanProblem } from '@/hooks/scan/useScan';

const PROBLEMS: Record<ScanProblem, { icon: IconName; message: string }> = {
  noText: { icon: 'sunny', message: 'No text recognised, try again in better light' },
  noDetails: {
    icon: 'search',
    message: 'Found text, but no card or account details. Move closer, or try the other side.',
  },
  failed: {
    icon: 'warning',
    message: 'Couldn’t read that photo. Check that your phone has free storage, then try again.',
  },
};

interface ScanStatusProps {
  hint: string | null;
  problem: ScanProblem | null;
  isReading: boolean;
}

export function ScanStatus({ hint, problem, isReading }: ScanStatusProps): ReactNode {
  // VoiceOver has no live regions.
  useEffect(() => {
    if (problem) AccessibilityInfo.announceForAccessibility(PROBLEMS[problem].message);
  }, [problem]);

  if (problem) return <Banner {...PROBLEMS[problem]} />;
  if (!isReading && hint === null) return null;
  return (
    <AppText aria-live="polite" color={isReading ? 'accent' : 'textOnHeader'} align="center">
      {isReading ? 'Reading on this phone…' : hint}
    </AppText>
  );
}
