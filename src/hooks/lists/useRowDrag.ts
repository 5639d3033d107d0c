import { useState } from 'react';
import { I18nManager } from 'react-native';
import type { DraggableFlatListProps } from 'react-native-draggable-flatlist';

import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useServices } from '@/providers/ServicesContext';
import type { ListItem } from '@/schemas/lists';

const HANDLE_COLUMN_WIDTH = SPACING.lg + SPACING.xs + MIN_TOUCH_SIZE;

// A touch in the handle column must activate the pan gesture before the scroll gesture. Otherwise
// the list scrolls while JavaScript starts the drag, and the row stays active.
const IDLE_GESTURE_PROPS = {
  activationDistance: 2,
  dragHitSlop: I18nManager.isRTL
    ? { left: 0, width: HANDLE_COLUMN_WIDTH }
    : { right: 0, width: HANDLE_COLUMN_WIDTH },
};
// While a row is active the pan gesture covers the whole list, so any touch can end the drag.
const ACTIVE_GESTURE_PROPS = { activationDistance: 12 };

interface RowDrag {
  /** Changes after a failed move. The list keeps a row where it was dropped until it remounts. */
  listKey: number;
  dragProps: Pick<
    DraggableFlatListProps<ListItem>,
    'activationDistance' | 'dragHitSlop' | 'onDragBegin' | 'onDragEnd'
  >;
}

/** `moveRow` returns whether the move was saved. */
export function useRowDrag(
  moveRow: (sourceIndex: number, targetIndex: number) => boolean,
): RowDrag {
  const { haptics } = useServices().adapters;
  const [isDragging, setIsDragging] = useState(false);
  const [failureCount, setFailureCount] = useState(0);
  return {
    listKey: failureCount,
    dragProps: {
      ...(isDragging ? ACTIVE_GESTURE_PROPS : IDLE_GESTURE_PROPS),
      onDragBegin() {
        haptics.playImpact();
        setIsDragging(true);
      },
      onDragEnd({ from, to }) {
        setIsDragging(false);
        if (from !== to && !moveRow(from, to)) setFailureCount(failureCount + 1);
      },
    },
  };
}
