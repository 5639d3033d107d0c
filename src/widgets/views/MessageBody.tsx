'use no memo';

import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import { SPACING, TINTS } from '@/constants/theme';

import { WidgetIcon } from './WidgetIcon';
import { getBodyHeightDp, getLineHeightDp } from './widgetLayout';
import { WIDGET_MESSAGES, type WidgetMessageName } from './widgetMessages';
import { WidgetText } from './WidgetText';
import type { WidgetTheme } from './WidgetTheme';

const ICON_DIAMETER_DP = 48;

interface MessageBodyProps {
  theme: WidgetTheme;
  messageName: WidgetMessageName;
}

/** Omits the icon when the widget is too short for it. */
export function MessageBody({ theme, messageName }: MessageBodyProps): ReactElement {
  const { colors, metrics } = theme;
  const { icon, tint, title, hint } = WIDGET_MESSAGES[messageName];
  const remainingHeightDp = getBodyHeightDp(metrics) - 2 * getLineHeightDp(metrics);
  const hasIcon = remainingHeightDp >= ICON_DIAMETER_DP + SPACING.lg;
  return (
    <FlexWidget
      style={{
        width: 'match_parent',
        height: 'match_parent',
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: SPACING.sm,
      }}
    >
      {hasIcon && (
        <WidgetIcon
          name={icon}
          diameterDp={ICON_DIAMETER_DP}
          color={colors[TINTS[tint].foreground]}
          backgroundColor={colors[TINTS[tint].background]}
        />
      )}
      <WidgetText
        theme={theme}
        text={title}

        font="semibold"
        style={{ marginTop: hasIcon ? SPACING.sm : 0 }}
      />
      <WidgetText theme={theme} text={hint} color="textSecondary" size="caption" />
    </FlexWidget>
  );
}
