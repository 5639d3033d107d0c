import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { parseDeepLink } from '@/utils/deepLinks';

/** Returns a function that opens the screen of a deep link, and ignores any other URL. */
export function useLinkOpener(): (url: string) => void {
  const navigation = useNavigation();
  return useCallback(
    (url) => {
      const link = parseDeepLink(url);
      if (link?.target === 'list')
        navigation.navigate('ListDetail', {
          listId: link.id,
          shouldFocusInput: link.shouldFocusInput,
        });
      if (link?.target === 'person') navigation.navigate('PersonEdit', { personId: link.id });
      if (link?.target === 'widget') navigation.navigate('WidgetList', { widgetId: link.id });
      if (link?.target === 'birthdays')
        navigation.navigate('Tabs', { screen: 'Birthdays' }, { pop: true });
    },
    [navigation],
  );
}
