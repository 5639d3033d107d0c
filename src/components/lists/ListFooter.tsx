import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToastClearance } from '@/components/ui/toastClearance';
import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/providers/ThemeProvider';
import type { List, ListItem } from '@/schemas/lists';

import { ShoppingTotals } from './ShoppingTotals';
import { TemplateActions } from './TemplateActions';
import { TodoProgress } from './TodoProgress';

interface ListFooterProps {
  list: List;
  items: ListItem[];
}

/** While the keyboard is open, only the totals of a shopping list are shown, in one line. */
export function ListFooter({ list, items }: ListFooterProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [height, setHeight] = useState(0);
  useToastClearance(height);

  function renderContent(): ReactNode {
    if (list.kind === 'shopping' && !list.isTemplate) {
      return (
        <ShoppingTotals
          items={items}
          budgetCents={list.budgetCents}
          isCompact={isKeyboardVisible}
        />
      );
    }
    if (isKeyboardVisible) return null;
    if (list.isTemplate) return <TemplateActions template={list} items={items} />;
    return items.length > 0 ? <TodoProgress items={items} /> : null;
  }

  const content = renderContent();
  const fullPadding = {
    paddingTop: SPACING.lg,
    paddingBottom: Math.max(insets.bottom + SPACING.sm, SPACING.xl),
  };
  return (
    content && (
      <View
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        style={[styles.footer, !isKeyboardVisible && fullPadding]}
      >
        {content}
      </View>
    )
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.header,
  },
}));
