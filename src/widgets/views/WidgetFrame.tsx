'use no memo';

import type { ReactElement, ReactNode } from 'react';
import { type ClickActionProps, FlexWidget } from 'react-native-android-widget';

import { RADIUS, SPACING } from '@/constants/theme';

import { BODY_PADDING_DP, HEADER_HEIGHT_DP, isNarrowWidget } from './widgetLayout';
import { WidgetRow } from './WidgetRow';
import { WidgetSlot } from './WidgetSlot';
import { WidgetText } from './WidgetText';
import type { WidgetTheme } from './WidgetTheme';

interface WidgetFrameProps {
  theme: WidgetTheme;
  icon: ReactElement;
  title: string;
  /** Handles each tap that no descendant handles. */
  action: ClickActionProps;
  headerControls?: ReactElement;
  children: ReactNode;
}

/** The header and the body round their own corners, because Android clips without anti-aliasing. */
export function WidgetFrame({
  theme,
  icon,
  title,
  action,
  headerControls,
  children,
}: WidgetFrameProps): ReactElement {
  const { colors, metrics } = theme;
  const hasIcon = !(headerControls && isNarrowWidget(metrics));
  return (
    <FlexWidget
      {...action}
      style={{ width: 'match_parent', height: 'match_parent', borderRadius: RADIUS.sheet }}
    >
      <WidgetRow
        leading={hasIcon && <WidgetSlot>{icon}</WidgetSlot>}
        trailing={headerControls}
        style={{
          height: HEADER_HEIGHT_DP,
          paddingLeft: hasIcon ? SPACING.xs : SPACING.lg,
          paddingRight: SPACING.xs,
          borderTopLeftRadius: RADIUS.sheet,
          borderTopRightRadius: RADIUS.sheet,
          backgroundColor: colors.header,
        }}
      >
        <WidgetText
          theme={theme}
          text={title}
          color="textOnHeader"
          font="semibold"
          size="rowTitle"
        />
      </WidgetRow>
      <FlexWidget
        style={{
          width: 'match_parent',
          height: 0,
          flex: 1,
          paddingVertical: BODY_PADDING_DP,
          borderBottomLeftRadius: RADIUS.sheet,
          borderBottomRightRadius: RADIUS.sheet,
          backgroundColor: colors.surface,
        }}
      >
        {children}
      </FlexWidget>
    </FlexWidget>
  );
}
