import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/providers/ThemeProvider';

interface ScreenProps {
  children: ReactNode;
}

export function Screen({ children }: ScreenProps): ReactNode {
  const styles = useStyles();
  return <View style={styles.screen}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
