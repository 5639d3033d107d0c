import type { ReactNode } from 'react';

import { AppText } from './AppText';

interface HeadlineProps {
  prefix?: string;
  highlight: string;
  suffix?: string;
  align?: 'center';
}

/** Large text for a black background, with `highlight` in green. */
export function Headline({ prefix, highlight, suffix, align }: HeadlineProps): ReactNode {
  return (
    <AppText role="heading" variant="display" font="regular" color="textOnHeader" align={align}>
      {prefix}
      <AppText variant="display" font="bold" color="accent">
        {highlight}
      </AppText>
      {suffix}
    </AppText>
  );
}
