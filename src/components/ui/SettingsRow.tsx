import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLargeText } from '@/hooks/useLargeText';
import { joinDetails } from '@/utils/joinDetails';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Row';

interface SettingsRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  value?: string;
  /** A toggle or another control, in a row without `onPress`. */
  control?: ReactNode;
  onPress?: () => void;
}

export function SettingsRow({
  icon,
  title,
  subtitle,
  value,
  control,
  onPress,
}: SettingsRowProps): ReactNode {
  const isTextLarge = useLargeText();
  return (
    <Row
      aria-label={onPress && (value ? `${title}, ${value}` : title)}
      accessibilityHint={subtitle}
      title={title}
      titleFont="medium"
      subtitle={isTextLarge ? joinDetails([value ?? '', subtitle ?? '']) : subtitle}
      leading={<IconTile icon={icon} shape="circle" />}
      trailing={
        <>
          {value && !isTextLarge ? (
            <AppText variant="caption" color="textSecondary" align="right" style={styles.value}>
              {value}
            </AppText>
          ) : null}
          {onPress && <Icon name="chevron-forward" size={18} color="textSecondary" />}
          {control}
        </>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ value: { maxWidth: '30%' } });
