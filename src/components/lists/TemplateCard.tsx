import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { attemptWrite } from '@/components/ui/attemptAction';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import { useCreateFromTemplate } from '@/hooks/lists/useCreateFromTemplate';
import { useListItems } from '@/hooks/lists/useListItems';
import type { List } from '@/schemas/lists';
import { formatCount } from '@/utils/formatCount';

interface TemplateCardProps {
  template: List;
}

export function TemplateCard({ template }: TemplateCardProps): ReactNode {
  const navigation = useNavigation();
  const items = useListItems(template.id);
  const createList = useCreateFromTemplate(template.id);
  return (
    <Card isInverse style={styles.card}>
      <Touchable
        aria-label={`New list from ${template.title}`}
        onPress={() => attemptWrite(createList)}
        style={styles.createButton}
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
      </Touchable>
      <IconButton
        icon="create-outline"
        label={`Edit template ${template.title}`}
        variant="plainOnHeader"
        onPress={() => navigation.navigate('ListDetail', { listId: template.id })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.xs },
  createButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 10,
    paddingRight: SPACING.xs,
  },
  text: { minWidth: 72, maxWidth: 160 },
});
