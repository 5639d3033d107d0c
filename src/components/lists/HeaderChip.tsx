import type { ReactNode } from 'react';
import { type AccessibilityProps, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/providers/ThemeProvider';

interface HeaderChipProps extends AccessibilityProps {
  label: string;
  detail?: string;
  icon?: IconName;
  isSelected?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
}

/** A compact chip for the black header. */
export function HeaderChip({
  label,
  detail,
  icon,
  isSelected = false,
  ...touchableProps
}: HeaderChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} {...touchableProps}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color="accent" />}
        <AppText
          variant="caption"
          font="medium"
          color={isSelected ? 'textOnAccent' : 'textOnHeader'}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
        {detail ? (
          <AppText variant="caption" color="textSecondaryOnHeader" isTabular>
            {detail}
          </AppText>
        ) : null}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: 7,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.headerControl,
  },
  selected: { backgroundColor: colors.accent },
  label: { maxWidth: 180 },
}));
