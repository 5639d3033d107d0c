import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { SectionTitle } from '@/components/ui/SectionTitle';
import { SPACING } from '@/constants/theme';
import type { List } from '@/schemas/lists';

import { TemplateCard } from './TemplateCard';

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

const styles = StyleSheet.create({
  carousel: { marginHorizontal: -SPACING.lg },
  cards: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
