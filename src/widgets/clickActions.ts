import type { ClickActionProps } from 'react-native-android-widget';

import type { WidgetItem } from '@/interfaces/WidgetContent';

export const CHECK_ITEM_ACTION = 'CHECK_ITEM';

/** A widget is one image, so a screen reader announces only the labels of its click actions. */
export function createLinkAction(uri: string, accessibilityLabel: string): ClickActionProps {
  return { clickAction: 'OPEN_URI', clickActionData: { uri }, accessibilityLabel };
}

export function createCheckAction({ id, label }: WidgetItem): ClickActionProps {
  return {
    clickAction: CHECK_ITEM_ACTION,
    clickActionData: { itemId: id },
    accessibilityLabel: `Check ${label}`,
  };
}
