import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/providers/ServicesContext';
import { parseDeepLink } from '@/utils/deepLinks';

/** Opens the screen of each link and notification tap. No link leads into the vault. */
export function LinkHandler(): null {
  const navigation = useNavigation();
  const { linkSource } = useServices().adapters;

  useEffect(
    () =>
      linkSource.subscribe((url) => {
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
      }),
    [linkSource, navigation],
  );

  return null;
}
