import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { EmptyState } from './EmptyState';
import { IconIllustration } from './IconIllustration';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

interface NotFoundViewProps {
  /** The capitalised name of the missing record, such as "List". */
  subject: string;
}

/** Replaces a screen whose route refers to a deleted record. */
export function NotFoundView({ subject }: NotFoundViewProps): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader title={subject} onBack={navigation.goBack} />
      <EmptyState
        illustration={<IconIllustration icon="help" tint="amber" />}
        title={`${subject} not found`}
        message="It may have been deleted, or replaced by a restore."
        action={{ label: 'Go back', onPress: navigation.goBack }}
      />
    </Screen>
  );
}
