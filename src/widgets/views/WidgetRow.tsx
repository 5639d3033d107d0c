'use no memo';

import type { ReactElement, ReactNode } from 'react';
import {
  type ClickActionProps,
  FlexWidget,
  type FlexWidgetStyle,
} from 'react-native-android-widget';

interface WidgetRowProps {
  style: FlexWidgetStyle;
  action?: ClickActionProps;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Receives the width that `leading` and `trailing` leave. */
  children: ReactNode;
}

export function WidgetRow({
  style,
  action,
  leading,
  trailing,
  children,
}: WidgetRowProps): ReactElement {
  return (
    <FlexWidget
      {...action}
      style={{ width: 'match_parent', flexDirection: 'row', alignItems: 'center', ...style }}
    >
      {leading}
      {/* LinearLayout measures in order: without width 0, long text would squeeze `trailing`. */}
      <FlexWidget style={{ width: 0, flex: 1 }}>{children}</FlexWidget>
      {trailing}
    </FlexWidget>
  );
}
