import type { ReactNode } from 'react';

import { showToast } from '@/components/ui/showToast';
import { WidgetListPicker } from '@/components/widgets/WidgetListPicker';
import type { ScreenProps } from '@/navigation/routes';
import type { List } from '@/schemas/lists';

/** Opened by a widget that has no list. Launchers cannot reconfigure a widget before Android 12. */
export function WidgetListScreen({ route, navigation }: ScreenProps<'WidgetList'>): ReactNode {
  function confirmSelection({ title }: List): void {
    showToast({ message: `Your widget now shows “${title}”` });
    navigation.goBack();
  }

  return (
    <WidgetListPicker
      widgetId={route.params.widgetId}
      onSelect={confirmSelection}
      onCancel={navigation.goBack}
    />
  );
}
