import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { FONT_ASSETS } from '@/constants/fonts';
import type { Services } from '@/services/createServices';
import type { ServicesLoader } from '@/services/createServicesLoader';

type Startup =
  | { status: 'loading' }
  | { status: 'failed'; retryStartup: () => void }
  | { status: 'ready'; services: Services };

export function useStartup(loadServices: ServicesLoader): Startup {
  const [startup, setStartup] = useState<Startup>({ status: 'loading' });
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // After a font error the app remains usable in the system font.
  const isLoading = startup.status === 'loading' || (!areFontsLoaded && !fontError);

  useEffect(() => {
    function startServices(): void {
      loadServices().then(
        (services) => setStartup({ status: 'ready', services }),
        () => setStartup({ status: 'failed', retryStartup: startServices }),
      );
    }
    startServices();
  }, [loadServices]);

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  return isLoading ? { status: 'loading' } : startup;
}
