import { render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import { createServicesLoader } from '@/services/createServicesLoader';
import { createTestDevice, createTestServices } from '@test/support/createTestDevice';
import { renderApp } from '@test/support/renderApp';
import { flushEffects, pressButton } from '@test/support/userActions';

test('Retry starts the app after a start-up failure', async () => {
  const { adapters, sqlite } = await createTestDevice();
  sqlite.store.setState({ isOpenFailing: true });
  render(<App loadServices={createServicesLoader(adapters)} />);
  await flushEffects();
  sqlite.store.setState({ isOpenFailing: false });

  await pressButton('Retry');

  expect(screen.getByText('No lists yet')).toBeOnTheScreen();
});

test('an error during rendering shows the failure view', async () => {
  const services = await createTestServices();
  jest.mocked(console.error).mockImplementation(() => undefined);
  jest.spyOn(services.lists.store, 'getState').mockImplementation(() => {
    throw new Error('disk I/O error');
  });

  await renderApp(services);

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('the app and the headless tasks get one Services instance', async () => {
  const loadServices = createServicesLoader((await createTestDevice()).adapters);

  expect(await loadServices()).toBe(await loadServices());
});

test('start-up deletes temporary files', async () => {
  const { device } = await createTestServices();

  expect(device.fakes.latestCalls.getState().hasDeletedTemporaryFiles).toBe(true);
});
