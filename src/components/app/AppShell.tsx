import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from '@/components/ui/ToastHost';
import { useStartup } from '@/hooks/useStartup';
import { useStoreState } from '@/hooks/useStoreState';
import { ServicesContext } from '@/providers/ServicesContext';
import { ThemeProvider } from '@/providers/ThemeProvider';
import type { Services } from '@/services/createServices';
import type { ServicesLoader } from '@/services/createServicesLoader';

import { ErrorBoundary } from './ErrorBoundary';
import { FailureView } from './FailureView';

interface AppShellProps {
  loadServices: ServicesLoader;
  children: ReactNode;
}

/** The top of each React root: loads fonts and services, then provides them to `children`. */
export function AppShell({ loadServices, children }: AppShellProps): ReactNode {
  const startup = useStartup(loadServices);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style="light" />
        <ThemeProvider appearance="system">
          {startup.status === 'failed' && (
            <FailureView
              title="Tuckbox couldn’t start"
              message="Your data is untouched. Check that your phone has free storage, then try again."
              onRetry={startup.retryStartup}
            />
          )}
          {startup.status === 'ready' && (
            <ErrorBoundary>
              <LoadedShell services={startup.services}>{children}</LoadedShell>
            </ErrorBoundary>
          )}
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

interface LoadedShellProps {
  services: Services;
  children: ReactNode;
}

function LoadedShell({ services, children }: LoadedShellProps): ReactNode {
  const appearance = useStoreState(services.preferences.store, (state) => state.appearance);

  // Android resets the native appearance for each new activity, so each root applies it.
  useEffect(() => services.adapters.setNativeAppearance(appearance), [services, appearance]);

  return (
    <ServicesContext value={services}>
      <ThemeProvider appearance={appearance}>
        <KeyboardProvider>
          {children}
          <ToastHost />
        </KeyboardProvider>
      </ThemeProvider>
    </ServicesContext>
  );
}
