import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { parseDeepLink } from '@/utils/deepLinks';

// Without `pop`, an open screen moves to the top of the stack. After such a reorder,
// react-native-screens can stop delivering touches (software-mansion/react-native-screens#4382).
const POP_OPTIONS = { pop: true };

/** Returns a function that opens the screen of a deep link, and ignores any other URL. */
export function useLinkOpener(): (url: string) => void {
  const navigation = useNavigation();
  return useCallback(
    (url) => {
      const link = parseDeepLink(url);
      if (link?.target === 'list')
        navigation.navigate(
          'ListDetail',
          {
            listId: link.id,
            shouldFocusInput: link.shouldFocusInput,
          },
          POP_OPTIONS,
        );
      if (link?.target === 'person')
        navigation.navigate('PersonEdit', { personId: link.id }, POP_OPTIONS);
      if (link?.target === 'widget')
        navigation.navigate('WidgetList', { widgetId: link.id }, POP_OPTIONS);
      if (link?.target === 'birthdays')
        navigation.navigate('Tabs', { screen: 'Birthdays' }, POP_OPTIONS);
    },
    [navigation],
  );
}
