import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/providers/ThemeProvider';

// A payment card is 85.6 × 54 mm. The guides leave a margin around it.
const CARD_FRAME_ASPECT_RATIO = 1.52;
const CORNER_POSITIONS: ViewStyle[] = [
  { top: 0, left: 0 },
  { top: 0, right: 0 },
  { bottom: 0, right: 0 },
  { bottom: 0, left: 0 },
];

interface CornerGuidesProps {
  /** When false, the guides fill the available height. */
  isCardShaped: boolean;
}

export function CornerGuides({ isCardShaped }: CornerGuidesProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.area}>
      <View style={isCardShaped ? styles.cardFrame : styles.pageFrame}>
        {CORNER_POSITIONS.map((position, index) => (
          <View
            key={index}
            style={[styles.corner, position, { transform: [{ rotate: `${index * 90}deg` }] }]}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  area: { flex: 1, padding: SPACING.xl, paddingTop: SPACING.sm },
  cardFrame: { width: '100%', maxHeight: '100%', aspectRatio: CARD_FRAME_ASPECT_RATIO },
  pageFrame: { flex: 1 },
  corner: {
    position: 'absolute',
    width: 46,
    height: 46,
    borderTopWidth: 5,
    borderLeftWidth: 5,
    borderTopLeftRadius: RADIUS.sheet,
    borderColor: colors.accent,
  },
}));
