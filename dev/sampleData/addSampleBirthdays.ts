import type { Services } from '@/services/createServices';

import type { SampleDataSet } from './SampleDataSet';

const SAMPLE_NAMES: Record<SampleDataSet, string> = {
  typical: 'Grandma',
  extreme: 'Great-aunt Maximiliana Wolfeschlegelsteinhausen-Featherstonehaugh',
};

export function addSampleBirthdays({ birthdays }: Services, dataSet: SampleDataSet): void {
  birthdays.addPerson({
    name: SAMPLE_NAMES[dataSet],
    calendar: 'lunar',
    month: 12,
    day: 8,
    year: 1945,
    leapMonth: false,
    offsets: ['1d', '0d'],
    remindTime: '09:00',
  });
}
