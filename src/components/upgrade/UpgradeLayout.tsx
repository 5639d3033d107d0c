import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Headline } from '@/components/ui/Headline';
import { IconButton } from '@/components/ui/IconButton';
import { Logo } from '@/components/ui/Logo';
import { Screen } from '@/components/ui/Screen';
import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/providers/ThemeProvider';

interface UpgradeLayoutProps {
  headline: { prefix: string; highlight: string };
  message: string;
  children: ReactNode;
}

/** The header scrolls with the content, because it would leave no room on a short screen. */
export function UpgradeLayout({ headline, message, children }: UpgradeLayoutProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  return (
    <Screen>
      <View style={[styles.statusBarBackground, { height: insets.top }]} />
      <View style={[styles.closeButton, { top: insets.top + SPACING.sm }]}>
        <IconButton icon="close" label="Close" variant="header" onPress={navigation.goBack} />
      </View>
      <ScrollView bounces={false} contentContainerStyle={styles.scrollContent}>
        <View style={styles.header}>
          <Logo size={84} />
          <Headline {...headline} align="center" />
          <AppText color="textSecondaryOnHeader" align="center" style={styles.message}>
            {message}
          </AppText>
        </View>
        <View style={[styles.body, { paddingBottom: Math.max(insets.bottom, SPACING.lg) }]}>
          {children}
        </View>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  statusBarBackground: { backgroundColor: colors.header },
  closeButton: { position: 'absolute', left: SPACING.xl, zIndex: 1 },
  scrollContent: { flexGrow: 1 },
  header: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingTop: SPACING.xxxl,
    paddingHorizontal: SPACING.xl,
    paddingBottom: SPACING.xxl,
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
    backgroundColor: colors.header,
  },
  message: { maxWidth: 300 },
  body: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg },
}));
