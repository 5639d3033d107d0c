import { render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import { FakeDateTimePicker } from '@test/fakes/FakeDateTimePicker';

import { createTestServices, type TestDevice } from './createTestDevice';
import { flushEffects } from './userActions';

type TestServices = Awaited<ReturnType<typeof createTestServices>>;

/** Renders the whole app, on `existingServices` or on a new device. */
export async function renderApp(existingServices?: TestServices) {
  const services = existingServices ?? (await createTestServices());
  services.adapters.DateTimePicker = FakeDateTimePicker;
  render(<App loadServices={async () => services} />);
  await flushEffects();
  return services;
}

export async function restartApp(device: TestDevice) {
  screen.unmount();
  return renderApp(await createTestServices(device));
}
