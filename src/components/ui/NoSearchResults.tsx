import type { ReactNode } from 'react';

import { EmptyState } from './EmptyState';
import { IconIllustration } from './IconIllustration';

interface NoSearchResultsProps {
  query: string;
}

export function NoSearchResults({ query }: NoSearchResultsProps): ReactNode {
  return (
    <EmptyState
      illustration={<IconIllustration icon="search" />}
      title="No matches"
      message={`Nothing here has “${query.trim()}” in it. Check the spelling, or try other words.`}
    />
  );
}
