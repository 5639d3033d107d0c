'use no memo';

import type { ReactElement } from 'react';
import { type ClickActionProps, FlexWidget } from 'react-native-android-widget';

import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/theme';

interface WidgetSlotProps {
  action?: ClickActionProps;
  children: ReactElement;
}

/** Centres an icon in a cell that is as wide as a touch target and as tall as its row. */
export function WidgetSlot({ action, children }: WidgetSlotProps): ReactElement {
  return (
    <FlexWidget
      {...action}
      style={{
        width: MIN_TOUCH_SIZE,
        height: 'match_parent',
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.card,
      }}
    >
      {children}
    </FlexWidget>
  );
}
