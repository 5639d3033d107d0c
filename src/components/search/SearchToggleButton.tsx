import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import type { HeaderSearch } from '@/hooks/search/useHeaderSearch';

interface SearchToggleButtonProps {
  /** The label while the search is closed. */
  label: string;
  search: HeaderSearch;
}

export function SearchToggleButton({ label, search }: SearchToggleButtonProps): ReactNode {
  return search.isOpen ? (
    <IconButton icon="close" label="Close search" variant="header" onPress={search.closeSearch} />
  ) : (
    <IconButton icon="search" label={label} variant="header" onPress={search.openSearch} />
  );
}
