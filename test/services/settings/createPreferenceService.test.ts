import { createTestServices } from '@test/support/createTestDevice';

test('a new installation has the default preferences', async () => {
  const { preferences } = await createTestServices();

  expect(preferences.store.getState()).toEqual({
    currencySymbol: null,
    defaultReminderTime: '09:00',
    appearance: 'system',
    backupEnabled: false,
  });
});

test('separate changes all survive a restart', async () => {
  const { preferences, device } = await createTestServices();
  preferences.updatePreferences({ currencySymbol: 'د.إ' });
  preferences.updatePreferences({ appearance: 'dark' });

  const restartedServices = await createTestServices(device);

  expect(restartedServices.preferences.store.getState()).toMatchObject({
    currencySymbol: 'د.إ',
    appearance: 'dark',
  });
});

test.each([{ currencySymbol: '' }, { defaultReminderTime: '24:00' }])(
  'rejects %j',
  async (changes) => {
    const { preferences } = await createTestServices();

    expect(() => preferences.updatePreferences(changes)).toThrow(Object.keys(changes)[0]);
  },
);
