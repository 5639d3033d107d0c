import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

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

export function ListsScreen(): ReactNode {
  const navigation = useNavigation();
  const { lists } = useServices();
  const formatters = useFormatters();
  const currentDateTime = useCurrentDateTime();
  const allLists = useStoreState(lists.store, (state) => state);
  const [isCreating, setIsCreating] = useState(false);
  const [hasHeaderContent, setHasHeaderContent] = useState(false);
  const activeLists = allLists.filter((list) => !list.isTemplate);
  const templates = allLists.filter((list) => list.isTemplate);
  const hasLists = activeLists.length > 0;
  const templateCarousel = templates.length > 0 ? <TemplateCarousel templates={templates} /> : null;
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
        contentContainerStyle={[
          styles.content,
          !hasLists && !hasHeaderContent && styles.emptyContent,
        ]}
        ListHeaderComponent={
          <View
            onLayout={({ nativeEvent }) => setHasHeaderContent(nativeEvent.layout.height > 0)}
            style={styles.content}
          >
            <BackupAlert />
            {hasLists ? <SectionTitle title="Your lists" /> : templateCarousel}
          </View>
        }
        ListFooterComponent={hasLists ? templateCarousel : null}
        ListEmptyComponent={
          <View style={[styles.emptyState, !hasHeaderContent && styles.fullEmptyState]}>
            <EmptyState
              illustration={!hasHeaderContent && <ListsIllustration />}
              title="No lists yet"
              message={`Type “${formatExampleLine(formatters)}” and watch the total add up as you shop.`}
              action={{ label: 'Create a list', icon: 'add', onPress: () => setIsCreating(true) }}
              secondaryAction={{
                label: 'Restore from a backup',
                onPress: () => navigation.navigate('Backup'),
              }}
            />
          </View>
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

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
  emptyContent: { paddingTop: SPACING.sm },
  emptyState: { flexGrow: 1 },
  // Cancels the list's gap and the empty state's padding, so both actions fit above the ad.
  fullEmptyState: { marginVertical: -(SPACING.md + SPACING.xxl) },
});
