import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { attemptWrite } from '@/components/ui/attemptAction';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SPACING } from '@/constants/theme';
import { useListItems } from '@/hooks/lists/useListItems';
import { useServices } from '@/providers/ServicesContext';
import type { List } from '@/schemas/lists';
import { formatCount } from '@/utils/formatCount';

interface TemplateCarouselProps {
  templates: List[];
}

export function TemplateCarousel({ templates }: TemplateCarouselProps): ReactNode {
  return (
    <View>
      <SectionTitle title="Templates" />
      <FlatList
        horizontal
        data={templates}
        renderItem={({ item }) => <TemplateCard template={item} />}
        showsHorizontalScrollIndicator={false}
        style={styles.carousel}
        contentContainerStyle={styles.cards}
      />
    </View>
  );
}

interface TemplateCardProps {
  template: List;
}

function TemplateCard({ template }: TemplateCardProps): ReactNode {
  const navigation = useNavigation();
  const { lists } = useServices();
  const items = useListItems(template.id);

  function createList(): void {
    navigation.navigate('ListDetail', { listId: lists.createFromTemplate(template.id).id });
  }

  return (
    <Card
      isInverse
      accessibilityLabel={`New list from ${template.title}`}
      onPress={() => attemptWrite(createList)}
      style={styles.card}
    >
      <Icon name="add-circle-outline" size={30} color="accent" />
      <View style={styles.text}>
        <AppText variant="rowTitle" color="textOnHeader" numberOfLines={1}>
          {template.title}
        </AppText>
        <AppText variant="caption" color="textSecondaryOnHeader">
          {formatCount(items.length, 'item')}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  carousel: { marginHorizontal: -SPACING.lg },
  cards: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, width: 200 },
  text: { flex: 1 },
});
