'use no memo';

import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import type { ListContent, WidgetItem } from '@/interfaces/WidgetContent';
import { createCheckAction } from '@/widgets/clickActions';

import { calculateRowLayout, getLineHeightDp, isNarrowWidget } from './widgetLayout';
import { WidgetRow } from './WidgetRow';
import { WidgetSlot } from './WidgetSlot';
import { WidgetText } from './WidgetText';
import type { WidgetTheme } from './WidgetTheme';

const CIRCLE_STYLE = { width: 22, height: 22, borderWidth: 2, borderRadius: 11 };

interface ChecklistBodyProps {
  theme: WidgetTheme;
  list: ListContent;
}

export function ChecklistBody({ theme, list }: ChecklistBodyProps): ReactElement {
  const { metrics } = theme;
  const { items, uncheckedCount, hasSaveFailed } = list;
  const needsFooter =
    hasSaveFailed || calculateRowLayout(metrics, items.length).rowCount < uncheckedCount;
  const footerHeightDp = needsFooter ? getLineHeightDp(metrics) : 0;
  const layout = calculateRowLayout(metrics, items.length, footerHeightDp);
  return (
    <FlexWidget style={{ width: 'match_parent', paddingLeft: SPACING.xs }}>
      {items.slice(0, layout.rowCount).map((item) => (
        <ItemRow key={item.id} theme={theme} item={item} heightDp={layout.rowHeightDp} />
      ))}
      {needsFooter && (
        <Footer
          theme={theme}
          hiddenItemCount={uncheckedCount - layout.rowCount}
          hasSaveFailed={hasSaveFailed}
        />
      )}
    </FlexWidget>
  );
}

interface ItemRowProps {
  theme: WidgetTheme;
  item: WidgetItem;
  heightDp: number;
}

function ItemRow({ theme, item, heightDp }: ItemRowProps): ReactElement {
  const { colors, metrics } = theme;
  return (
    <WidgetRow
      style={{ height: heightDp, paddingRight: SPACING.sm }}
      leading={
        <WidgetSlot action={createCheckAction(item)}>
          <FlexWidget style={{ ...CIRCLE_STYLE, borderColor: colors.border }} />
        </WidgetSlot>
      }
      trailing={
        item.priceText !== null &&
        !isNarrowWidget(metrics) && (
          <WidgetText
            theme={theme}
            text={item.priceText}
            color="textSecondary"
            size="caption"
            style={{ marginHorizontal: SPACING.sm }}
          />
        )
      }
    >
      <WidgetText theme={theme} text={item.label} />
    </WidgetRow>
  );
}

interface FooterProps {
  theme: WidgetTheme;
  hiddenItemCount: number;
  hasSaveFailed: boolean;
}

function Footer({ theme, hiddenItemCount, hasSaveFailed }: FooterProps): ReactElement {
  const failureText = isNarrowWidget(theme.metrics)
    ? 'Couldn’t save'
    : 'Couldn’t save. Free up storage.';
  return (
    <WidgetText
      theme={theme}
      text={hasSaveFailed ? failureText : `+${hiddenItemCount} more`}
      color={hasSaveFailed ? 'danger' : 'accentText'}
      font="semibold"
      size="caption"
      style={{ marginLeft: MIN_TOUCH_SIZE }}
    />
  );
}
