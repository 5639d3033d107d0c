import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconIllustration } from '@/components/ui/IconIllustration';
import { SPACING } from '@/constants/theme';

interface IllustratedCardProps {
  icon: IconName;
  title: string;
  message: string;
  /** The buttons below the message. */
  children: ReactNode;
}

export function IllustratedCard({
  icon,
  title,
  message,
  children,
}: IllustratedCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.illustration}>
        <IconIllustration icon={icon} />
      </View>
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.message}>
        {message}
      </AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  illustration: { alignSelf: 'center' },
  message: { marginBottom: SPACING.md },
});
