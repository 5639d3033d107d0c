import type { Services } from '@/services/createServices';
import { parseItemLine } from '@/utils/lists/parseItemLine';

import type { SampleDataSet } from './SampleDataSet';

const SAMPLE_LISTS: Record<SampleDataSet, { title: string; lines: string[] }[]> = {
  typical: [
    { title: 'Weekly', lines: ['Milk x2 3.49', 'Bread', 'Coffee beans 12.50', 'Avocados x3 1.29'] },
  ],
  extreme: [
    {
      title: 'Everything for the kitchen, hallway and upstairs bathroom renovation',
      lines: ['Hand-finished solid oak worktop with an undermounted sink x999 999999.99'],
    },
  ],
};

export function addSampleLists({ lists, listItems }: Services, dataSet: SampleDataSet): void {
  for (const { title, lines } of SAMPLE_LISTS[dataSet]) {
    listItems.addItems(
      lists.createList({ title }).id,
      lines.map((line) => parseItemLine(line, '.')),
    );
  }
}
