import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Row';
import { Sheet } from './Sheet';

export interface MenuAction {
  label: string;
  description?: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

interface MenuSheetProps {
  title: string;
  actions: MenuAction[];
  /** Also called before the selected action runs. */
  onClose: () => void;
}

export function MenuSheet({ title, actions, onClose }: MenuSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.rows}>
        {actions.map(({ label, description, icon, isDestructive, onPress }) => (
          <Row
            key={label}
            aria-label={label}
            accessibilityHint={description}
            title={label}
            subtitle={description}
            leading={<IconTile icon={icon} shape="circle" tint={isDestructive ? 'red' : 'green'} />}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -SPACING.lg } });
