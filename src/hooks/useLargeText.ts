import { useWindowDimensions } from 'react-native';

const MIN_LARGE_FONT_SCALE = 1.25;

/** Returns whether the phone's font size needs a layout with more room for text. */
export function useLargeText(): boolean {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}
