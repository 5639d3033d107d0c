import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { AppShell } from '@/components/app/AppShell';
import { OverlayHost } from '@/components/ui/OverlayHost';

import { createTestServices } from './createTestDevice';
import { flushEffects } from './userActions';

const Stack = createNativeStackNavigator();

/** Renders `element` as the only screen of the app shell, on a new device. */
export async function renderComponent(element: ReactElement) {
  const services = await createTestServices();
  render(
    <AppShell loadServices={async () => services}>
      <NavigationContainer>
        <OverlayHost>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Test">{() => element}</Stack.Screen>
          </Stack.Navigator>
        </OverlayHost>
      </NavigationContainer>
    </AppShell>,
  );
  await flushEffects();
  return services;
}
