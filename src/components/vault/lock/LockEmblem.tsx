import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { RADIUS } from '@/constants/theme';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { createThemedStyles } from '@/providers/ThemeProvider';

const COMPACT_SCALE = 0.6;

interface LockEmblemProps {
  icon: IconName;
  isCompact: boolean;
}

export function LockEmblem({ icon, isCompact }: LockEmblemProps): ReactNode {
  const styles = useStyles();
  const fullPadding = useIsShortWindow() ? 16 : 27;
  const padding = isCompact ? Math.round(fullPadding * COMPACT_SCALE) : fullPadding;
  return (
    <View style={[styles.halo, { padding, marginBottom: padding }]}>
      <View style={[styles.halo, { padding }]}>
        <View style={[styles.disc, { padding }]}>
          <Icon name={icon} size={padding * 2} color="textOnAccent" />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  halo: { borderRadius: RADIUS.pill, backgroundColor: colors.accentHalo },
  disc: { borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));
