import type { List } from '@/schemas/lists';

import type { SampleDataSet } from './SampleDataSet';

export interface SampleItem {
  /** The text that a user would type. */
  line: string;
  checked?: boolean;
  note?: string;
  reminder?: { dayOffset: number; clockTime: string };
}

type SampleList = Pick<List, 'title'> & Partial<List> & { items: SampleItem[] };

/** `lines` is separated by semicolons. */
function createItems(lines: string, fields: Partial<SampleItem> = {}): SampleItem[] {
  return lines.split('; ').map((line) => ({ line, ...fields }));
}

const TYPICAL_LISTS: SampleList[] = [
  {
    title: 'Weekly',
    budgetCents: 5000,
    items: [
      { line: 'Milk x2 3.49', checked: true },
      { line: 'Bread' },
      { line: 'Coffee beans 12.50', note: 'Dark roast, whole' },
      { line: 'Avocados x3 1.29', checked: true },
      { line: 'Birthday candles 2.20', reminder: { dayOffset: 0, clockTime: '17:30' } },
      { line: 'Olive oil 8.90', checked: true },
      { line: 'Yoghurt x4 1.05' },
    ],
  },
  {
    title: 'Around the house',
    kind: 'todo',
    icon: 'home',
    tint: 'amber',
    items: [
      { line: 'Put the bins out', reminder: { dayOffset: 0, clockTime: '18:00' } },
      { line: 'Call dentist at 3', note: 'Ask about moving the check-up to March' },
      { line: 'Water the plants', checked: true },
      { line: 'Test the smoke alarms', reminder: { dayOffset: 3, clockTime: '09:00' } },
    ],
  },
  {
    title: 'Big shop',
    isTemplate: true,
    items: createItems(
      'Milk x2 3.49; Bread 2.80; Rice 3.20; Pasta x3 1.15; Chopped tomatoes x4 0.95; Onions 1.60; ' +
        'Garlic 0.70; Potatoes 3.40; Carrots 1.10; Spinach 2.30; Chicken thighs 7.80; ' +
        'Salmon x2 5.60; Cheddar 4.75; Oats 2.10; Peanut butter 3.60; Orange juice 3.95; Tea 3.10; ' +
        'Frozen peas 1.85; Dish soap 2.45; Paper towels 5.20; Apples x6 0.55; Bananas x5 0.30; ' +
        'Butter 3.85; Eggs 4.25',
    ),
  },
  {
    title: 'Party',
    icon: 'balloon',
    tint: 'violet',
    items: [
      ...createItems('Birthday cake 32.00; Ice x2 2.50'),
      ...createItems(
        'Balloons x3 3.50; Paper plates x2 4.20; Napkins 2.90; Lemonade x6 1.80; Crisps x4 2.25; ' +
          'Party hats 6.00; Pizza x3 7.50; Bunting 5.30',
        { checked: true },
      ),
    ],
  },
  {
    title: 'Trip packing',
    kind: 'todo',
    icon: 'airplane',
    tint: 'violet',
    isTemplate: true,
    items: createItems(
      'Passport; Tickets; Wallet; House keys; Phone charger; Plug adapter; Headphones; Toothbrush; ' +
        'Medicines; Sunscreen; Sunglasses; Swimsuit; Rain jacket; Walking shoes; Pyjamas; Socks; ' +
        'Water bottle; A good book',
    ),
  },
];

const EXTREME_LISTS: SampleList[] = [
  {
    title: 'Everything for the kitchen, hallway and upstairs bathroom renovation',
    icon: 'hammer',
    tint: 'red',
    budgetCents: 2_500_000,
    items: [
      {
        line: 'Hand-finished solid oak worktop with an undermounted sink x999 999999.99',
        note: 'Measure twice before ordering, and ask whether delivery includes the stairs to the second floor',
        checked: true,
      },
      { line: 'Petrol for the van x40 1.459', reminder: { dayOffset: -400, clockTime: '10:45' } },
      { line: 'Donaudampfschifffahrtsgesellschaftskapitänsmütze x1.5' },
      { line: 'Trade discount -1,250.00' },
    ],
  },
  {
    title: 'Stocktake',
    icon: 'briefcase',
    tint: 'grey',
    items: Array.from({ length: 1000 }, (_, index) => ({
      line: `Part #${index + 1} x${(index % 4) + 1} 2.75`,
      checked: index % 3 === 1,
    })),
  },
  {
    title: 'Three weeks of camping in the Scottish Highlands with both families',
    isTemplate: true,
    items: createItems('Four-season expedition tent with a separate porch 1,299.00'),
  },
];

/** In display order. */
export const SAMPLE_LISTS: Record<SampleDataSet, SampleList[]> = {
  typical: TYPICAL_LISTS,
  extreme: EXTREME_LISTS,
};
