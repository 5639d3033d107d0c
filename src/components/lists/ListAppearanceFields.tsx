import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { LIST_ICONS, LIST_TINTS } from '@/constants/lists';
import { RADIUS, SPACING, TINTS } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/providers/ThemeProvider';
import type { List } from '@/schemas/lists';

interface ListAppearanceFieldsProps extends Pick<List, 'icon' | 'tint'> {
  onIconChange: (icon: List['icon']) => void;
  onTintChange: (tint: List['tint']) => void;
}

export function ListAppearanceFields({
  icon,
  tint,
  onIconChange,
  onTintChange,
}: ListAppearanceFieldsProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = TINTS[tint];
  const selectedTileStyle = {
    borderColor: colors[foreground],
    backgroundColor: colors[background],
  };
  return (
    <>
      <Field label="Icon">
        <View role="radiogroup" style={styles.options}>
          {LIST_ICONS.map((option) => (
            <Touchable
              key={option}
              role="radio"
              aria-label={`${option} icon`}
              aria-checked={option === icon}
              onPress={() => onIconChange(option)}
              style={styles.option}
            >
              <View style={[styles.tile, option === icon && selectedTileStyle]}>
                <Icon name={option} color={option === icon ? foreground : 'textSecondary'} />
              </View>
            </Touchable>
          ))}
        </View>
      </Field>
      <Field label="Colour">
        <View role="radiogroup" style={styles.options}>
          {LIST_TINTS.map((option) => (
            <Touchable
              key={option}
              role="radio"
              aria-label={option}
              aria-checked={option === tint}
              onPress={() => onTintChange(option)}
              style={styles.option}
            >
              <View style={[styles.swatch, { backgroundColor: colors[TINTS[option].foreground] }]}>
                {option === tint && <Icon name="checkmark" color="surface" />}
              </View>
            </Touchable>
          ))}
        </View>
      </Field>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  options: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.xs },
  option: { width: '16.6%', padding: SPACING.xs },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    height: 44,
    borderWidth: 2,
    borderRadius: RADIUS.field,
    borderColor: colors.background,
    backgroundColor: colors.background,
  },
  swatch: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 38,
    height: 38,
    borderRadius: RADIUS.pill,
  },
}));
