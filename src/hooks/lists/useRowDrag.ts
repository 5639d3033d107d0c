import { useRef, useState } from 'react';
import { I18nManager } from 'react-native';
import type { DraggableFlatListProps } from 'react-native-draggable-flatlist';
import type { SharedValue } from 'react-native-reanimated';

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

type DragValues = Record<'activeIndexAnim' | 'touchTranslate', SharedValue<number>>;

interface RowDrag {
  /** Changes after a failed move. The list keeps a row where it was dropped until it remounts. */
  listKey: number;
  dragProps: Pick<
    DraggableFlatListProps<ListItem>,
    'activationDistance' | 'dragHitSlop' | 'onAnimValInit' | 'onDragBegin' | 'onDragEnd'
  >;
}

/** `moveRow` returns whether the move was saved. */
export function useRowDrag(
  moveRow: (sourceIndex: number, targetIndex: number) => boolean,
): RowDrag {
  const { haptics } = useServices().adapters;
  const [isDragging, setIsDragging] = useState(false);
  const [failureCount, setFailureCount] = useState(0);
  const dragValuesRef = useRef<DragValues>(null);
  return {
    listKey: failureCount,
    dragProps: {
      ...(isDragging ? ACTIVE_GESTURE_PROPS : IDLE_GESTURE_PROPS),
      onAnimValInit(dragValues) {
        dragValuesRef.current = dragValues;
      },
      onDragBegin() {
        // A pan without an active row leaves its translation, which would offset this row.
        dragValuesRef.current?.touchTranslate.set(0);
        haptics.playImpact();
        setIsDragging(true);
      },
      onDragEnd({ from, to }) {
        setIsDragging(false);
        // The list clears its active index only when the data changes. A stale index disables
        // automatic scrolling in the next drag.
        if (from === to) dragValuesRef.current?.activeIndexAnim.set(-1);
        else if (!moveRow(from, to)) setFailureCount(failureCount + 1);
      },
    },
  };
}
