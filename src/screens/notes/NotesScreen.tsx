import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { IconIllustration } from '@/components/ui/IconIllustration';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export function NotesScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Notes" />
      <EmptyState
        illustration={<IconIllustration icon="document-text" />}
        title="No memos yet"
        message="Memos and book quotes appear here."
      />
    </Screen>
  );
}
