import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AdBanner } from '@/components/ads/AdBanner';
import { BackupAlert } from '@/components/backup/BackupAlert';
import { ListCard } from '@/components/lists/ListCard';
import { ListFormSheet } from '@/components/lists/ListFormSheet';
import { ListsHeadline } from '@/components/lists/ListsHeadline';
import { ListsIllustration } from '@/components/lists/ListsIllustration';
import { TemplateCarousel } from '@/components/lists/TemplateCarousel';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenList } from '@/components/ui/ScreenList';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Wordmark } from '@/components/ui/Wordmark';
import { DEFAULT_LIST_FIELDS } from '@/constants/lists';
import { SPACING } from '@/constants/theme';
import { useCurrentDateTime } from '@/hooks/lists/useCurrentDateTime';
import { useFormatters } from '@/hooks/useFormatters';
import { useStoreState } from '@/hooks/useStoreState';
import { useServices } from '@/providers/ServicesContext';
import { formatExampleLine } from '@/utils/lists/formatExampleLine';

// In a shorter window, the illustration pushes the create button out of view.
const MIN_ILLUSTRATED_WINDOW_HEIGHT = 760;

export function ListsScreen(): ReactNode {
  const navigation = useNavigation();
  const { lists } = useServices();
  const { height: windowHeight } = useWindowDimensions();
  const formatters = useFormatters();
  const currentDateTime = useCurrentDateTime();
  const allLists = useStoreState(lists.store, (state) => state);
  const [isCreating, setIsCreating] = useState(false);
  const activeLists = allLists.filter((list) => !list.isTemplate);
  const templates = allLists.filter((list) => list.isTemplate);
  return (
    <Screen>
      <ScreenHeader
        title={<Wordmark />}
        actions={
          <>
            <IconButton
              icon="search"
              label="Search"
              variant="header"
              onPress={() => navigation.navigate('Search')}
            />
            <IconButton
              icon="add"
              label="New list"
              variant="accent"
              onPress={() => setIsCreating(true)}
            />
          </>
        }
      >
        <ListsHeadline currentDateTime={currentDateTime} />
      </ScreenHeader>
      <ScreenList
        data={activeLists}
        renderItem={({ item }) => <ListCard list={item} currentDateTime={currentDateTime} />}
        contentContainerStyle={styles.content}
        ListHeaderComponentStyle={styles.content}
        ListHeaderComponent={
          <>
            <BackupAlert />
            {activeLists.length > 0 && <SectionTitle title="Your lists" />}
          </>
        }
        ListFooterComponent={
          templates.length > 0 ? <TemplateCarousel templates={templates} /> : null
        }
        ListEmptyComponent={
          <EmptyState
            illustration={windowHeight >= MIN_ILLUSTRATED_WINDOW_HEIGHT && <ListsIllustration />}
            title="No lists yet"
            message={`Type “${formatExampleLine(formatters)}” and watch the total add up as you shop.`}
            action={{ label: 'Create a list', icon: 'add', onPress: () => setIsCreating(true) }}
            secondaryAction={{
              label: 'Restore from a backup',
              onPress: () => navigation.navigate('Backup'),
            }}
          />
        }
      />
      {isCreating && (
        <ListFormSheet
          title="New list"
          submitLabel="Create list"
          initialValues={{ ...DEFAULT_LIST_FIELDS, title: '' }}
          onSubmit={(values) =>
            navigation.navigate('ListDetail', { listId: lists.createList(values).id })
          }
          onClose={() => setIsCreating(false)}
        />
      )}
      <AdBanner />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.md } });
