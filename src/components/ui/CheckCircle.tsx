import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { createThemedStyles } from '@/providers/ThemeProvider';

import { Icon } from './Icon';

interface CheckCircleProps {
  isChecked: boolean;
}

/** An indicator only: the enclosing control has the role and the state. */
export function CheckCircle({ isChecked }: CheckCircleProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.circle, isChecked && styles.checked]}>
      {isChecked && <Icon name="checkmark" size={18} color="textOnAccent" />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.pill,
    borderColor: colors.border,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
