import type { PersonInput } from '@/schemas/birthdays';

import { createPerson } from './birthdayFixtures';
import { createTestServices } from './createTestDevice';
import { renderApp } from './renderApp';
import { openTab } from './userActions';

/** Opens the Birthdays tab with notifications allowed. Each argument overrides `createPerson`. */
export async function renderBirthdays(...people: Partial<PersonInput>[]) {
  const services = await createTestServices();
  for (const overrides of people) services.birthdays.addPerson(createPerson(overrides));
  await services.reminders.requestPermission();
  await renderApp(services);
  await openTab('Birthdays');
  return services;
}
