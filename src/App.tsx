import type { ReactNode } from 'react';

import { AppShell } from './components/app/AppShell';
import { AppNavigation } from './navigation/AppNavigation';
import type { ServicesLoader } from './services/createServicesLoader';

interface AppProps {
  loadServices: ServicesLoader;
}

export function App({ loadServices }: AppProps): ReactNode {
  return (
    <AppShell loadServices={loadServices}>
      <AppNavigation />
    </AppShell>
  );
}
