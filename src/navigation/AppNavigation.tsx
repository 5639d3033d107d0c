import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';

import { StartupBackup } from '@/components/backup/StartupBackup';
import { OverlayHost } from '@/components/ui/OverlayHost';
import { VaultProtection } from '@/components/vault/lock/VaultProtection';
import { useTheme } from '@/providers/ThemeProvider';

import { isProtectedRoute } from './isProtectedRoute';
import { LinkHandler } from './LinkHandler';
import { RootStack } from './RootStack';

// One element instance, so a state change in AppNavigation does not render the navigator again.
const NAVIGATOR = (
  <OverlayHost>
    <RootStack />
  </OverlayHost>
);

export function AppNavigation(): ReactNode {
  const { colors, colorScheme } = useTheme();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const [isRouteProtected, setIsRouteProtected] = useState(false);
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, colorScheme],
  );
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      onReady={() => setIsReady(true)}
      onStateChange={() =>
        setIsRouteProtected(isProtectedRoute(navigationRef.getCurrentRoute()?.name))
      }
    >
      {NAVIGATOR}
      {isReady && <LinkHandler />}
      {isReady && <StartupBackup />}
      {isRouteProtected && <VaultProtection />}
    </NavigationContainer>
  );
}
