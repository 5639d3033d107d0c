import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import type { WidgetMetrics } from '@/interfaces/WidgetHost';

export const HEADER_HEIGHT_DP = MIN_TOUCH_SIZE;
export const BODY_PADDING_DP = SPACING.xs;

const TEXT_LINE_HEIGHT_DP = 22;
const MIN_ROW_HEIGHT_DP = 32;
const MIN_NARROW_WIDTH_DP = 150;
const MIN_REGULAR_WIDTH_DP = 220;

interface RowLayout {
  rowCount: number;
  rowHeightDp: number;
}

/** Text follows the system's font scale for as long as a message, or a row and a footer, fit. */
export function limitFontScale(metrics: WidgetMetrics): WidgetMetrics {
  const maxFontScale = Math.min(
    metrics.widthDp / MIN_NARROW_WIDTH_DP,
    getBodyHeightDp(metrics) / (MIN_ROW_HEIGHT_DP + TEXT_LINE_HEIGHT_DP),
  );
  return { ...metrics, fontScale: Math.min(metrics.fontScale, Math.max(maxFontScale, 1)) };
}

/** A narrow widget omits prices and dates, so that names stay readable. */
export function isNarrowWidget({ widthDp, fontScale }: WidgetMetrics): boolean {
  return widthDp / fontScale < MIN_REGULAR_WIDTH_DP;
}

export function getLineHeightDp({ fontScale }: WidgetMetrics): number {
  return Math.floor(TEXT_LINE_HEIGHT_DP * fontScale);
}

export function getBodyHeightDp({ heightDp }: WidgetMetrics): number {
  return heightDp - HEADER_HEIGHT_DP - 2 * BODY_PADDING_DP;
}

/**
 * A widget does not scroll. Fits 1 to `maxRowCount` rows into it, each as close to the minimum
 * touch size as the height allows.
 */
export function calculateRowLayout(
  metrics: WidgetMetrics,
  maxRowCount: number,
  footerHeightDp = 0,
): RowLayout {
  const availableHeightDp = getBodyHeightDp(metrics) - footerHeightDp;
  const minRowHeightDp = Math.max(MIN_ROW_HEIGHT_DP, getLineHeightDp(metrics));
  const rowCount = clampValue(Math.floor(availableHeightDp / minRowHeightDp), 1, maxRowCount);
  return {
    rowCount,
    rowHeightDp: clampValue(
      Math.floor(availableHeightDp / rowCount),
      minRowHeightDp,
      MIN_TOUCH_SIZE,
    ),
  };
}

function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.max(minimum, Math.min(value, maximum));
}
