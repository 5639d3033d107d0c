import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Headline } from '@/components/ui/Headline';
import { IconButton } from '@/components/ui/IconButton';
import { Logo } from '@/components/ui/Logo';
import { Screen } from '@/components/ui/Screen';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { createThemedStyles } from '@/providers/ThemeProvider';

const LOGO_SIZE = 96;

export interface UpgradeHeading {
  headline: { prefix: string; highlight: string };
  message: string;
}

interface UpgradeLayoutProps extends UpgradeHeading {
  /** Stays visible above `footer`, whatever the scroll position. */
  notice?: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** The header scrolls with the content, because it would leave no room at a large font size. */
export function UpgradeLayout({
  headline,
  message,
  notice,
  footer,
  children,
}: UpgradeLayoutProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const topInset = Math.max(useSafeAreaInsets().top, SPACING.sm);
  const isShortWindow = useIsShortWindow();
  return (
    <Screen>
      <View style={[styles.statusBarBackground, { height: topInset }]} />
      <View style={[styles.closeButton, { top: topInset + SPACING.sm }]}>
        <IconButton icon="close" label="Close" variant="header" onPress={navigation.goBack} />
      </View>
      <ScrollView bounces={false} contentContainerStyle={styles.scrollContent}>
        <View style={styles.header}>
          <View style={!isShortWindow && styles.largeLogo}>
            <Logo size={isShortWindow ? MIN_TOUCH_SIZE : LOGO_SIZE} />
          </View>
          <Headline {...headline} align="center" />
          <AppText color="textSecondaryOnHeader" align="center" style={styles.message}>
            {message}
          </AppText>
        </View>
        <View style={styles.body}>{children}</View>
      </ScrollView>
      {notice && <View style={styles.notice}>{notice}</View>}
      <ScreenFooter>{footer}</ScreenFooter>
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
    padding: SPACING.xl,
    paddingTop: SPACING.sm,
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
    backgroundColor: colors.header,
  },
  largeLogo: { paddingTop: SPACING.xxl },
  message: { maxWidth: 300 },
  body: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg, paddingBottom: SPACING.xs },
  notice: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
}));
