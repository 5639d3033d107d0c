import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { IconIllustration } from '@/components/ui/IconIllustration';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Wordmark } from '@/components/ui/Wordmark';

interface FailureViewProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function FailureView({ title, message, onRetry }: FailureViewProps): ReactNode {
  return (
    <Screen>
      <ScreenHeader title={<Wordmark />} />
      <EmptyState
        illustration={<IconIllustration icon="alert" tint="amber" />}
        title={title}
        message={message}
        action={{ label: 'Retry', icon: 'refresh', onPress: onRetry }}
      />
    </Screen>
  );
}
