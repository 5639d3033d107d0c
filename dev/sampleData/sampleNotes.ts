import type { Memo, QuoteInput } from '@/schemas/notes';

import type { SampleDataSet } from './SampleDataSet';

type SampleMemo = Pick<Memo, 'title' | 'body'> & { pinned?: boolean; ageInDays: number };
type SampleQuote = QuoteInput & { ageInDays: number };

const LITTLE_WOMEN = { book: 'Little Women', author: 'Louisa May Alcott' };
const WALDEN = { book: 'Walden', author: 'Henry David Thoreau' };

export const SAMPLE_MEMOS: Record<SampleDataSet, SampleMemo[]> = {
  typical: [
    {
      title: 'Bin days',
      body: 'Recycling on Tuesday, garden waste every other Friday.',
      pinned: true,
      ageInDays: 27,
    },
    {
      title: 'Hallway shelf',
      body: 'Alcove is 84 cm wide and 31 cm deep. Ask about oak offcuts.',
      ageInDays: 0,
    },
    {
      title: 'Lentil soup',
      body: 'More cumin next time, and add the lemon at the very end.',
      ageInDays: 1,
    },
    { title: '', body: 'Parking\nLevel 3, row F', ageInDays: 4 },
    {
      title: 'Weekend in Lyon',
      body: 'Train leaves at 9:04, seats 41 and 42.\nThe hotel keeps bags until six.\n\nBreakfast at the little café by the Crédit Agricole, then the market for lemon tart.',
      ageInDays: 40,
    },
  ],
  extreme: [
    {
      title:
        'Everything the letting agent promised to repair before we move in, room by room, with dates',
      body: 'The kitchen tap drips and the window over the sink does not close.\n'.repeat(1400),
      pinned: true,
      ageInDays: 400,
    },
    { title: '', body: 'Donaudampfschifffahrtsgesellschaftskapitän'.repeat(12), ageInDays: 0 },
    {
      title: '外婆的饺子',
      body: '白菜猪肉馅，多放一点姜。面要醒半个小时，水开以后点三次凉水。',
      ageInDays: 3,
    },
  ],
};

export const SAMPLE_QUOTES: Record<SampleDataSet, SampleQuote[]> = {
  typical: [
    {
      text: 'I’m not afraid of storms, for I’m learning how to sail my ship.',
      ...LITTLE_WOMEN,
      page: '412',
      ageInDays: 1,
    },
    { text: 'Our life is frittered away by detail.', ...WALDEN, page: '89', ageInDays: 3 },
    {
      text: 'If I loved you less, I might be able to talk about it more.',
      book: 'Emma',
      author: 'Jane Austen',
      page: '338',
      ageInDays: 9,
    },
    {
      text: 'The mass of men lead lives of quiet desperation.',
      ...WALDEN,
      page: '9',
      ageInDays: 16,
    },
    {
      text: 'I never found the companion that was so companionable as solitude.',
      ...WALDEN,
      page: '131-132',
      ageInDays: 20,
    },
    {
      text: 'I like good strong words that mean something.',
      ...LITTLE_WOMEN,
      page: '36',
      ageInDays: 25,
    },
  ],
  extreme: [
    {
      text: 'I was born in the year 1632, in the city of York, of a good family, though not of that country, my father being a foreigner of Bremen, who settled first at Hull. '.repeat(
        8,
      ),
      book: 'The Life and Strange Surprizing Adventures of Robinson Crusoe, of York, Mariner: Who Lived Eight and Twenty Years All Alone',
      author: 'Daniel Defoe, with an introduction and notes by Maximiliana Featherstonehaugh',
      page: 'Volume 2, location 12345-12399',
      ageInDays: 1,
    },
    { text: '学而时习之，不亦说乎？', book: '论语', author: '孔子', page: 'xiv', ageInDays: 2 },
    { text: 'Measure twice, cut once.', book: '', author: '', page: '', ageInDays: 3 },
  ],
};
