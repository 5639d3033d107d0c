import type { Services } from '@/services/createServices';

import { addSampleBirthdays } from './addSampleBirthdays';
import { addSampleLists } from './addSampleLists';
import { addSampleNotes } from './addSampleNotes';
import { addSampleVaultEntries } from './addSampleVaultEntries';
import type { SampleDataSet } from './SampleDataSet';

export async function loadSampleData(services: Services, dataSet: SampleDataSet): Promise<void> {
  addSampleLists(services, dataSet);
  addSampleBirthdays(services, dataSet);
  addSampleNotes(services, dataSet);
  await addSampleVaultEntries(services, dataSet);
  await services.reminders.requestPermission();
}
