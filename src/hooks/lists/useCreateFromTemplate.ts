import { useNavigation } from '@react-navigation/native';

import { useServices } from '@/providers/ServicesContext';

/** Returns a function that copies the template to a new list and opens it. It throws on failure. */
export function useCreateFromTemplate(templateId: string): () => void {
  const navigation = useNavigation();
  const { lists } = useServices();
  return () => {
    // The first tap of a double tap has already opened its list.
    if (!navigation.isFocused()) return;
    navigation.navigate('ListDetail', { listId: lists.createFromTemplate(templateId).id });
  };
}
