import { splitItemLines } from '@/utils/lists/splitItemLines';

function getItemTexts(text) {
  return splitItemLines(text).map((line) => line.text);
}

test.each(['\n', '\r\n', '\n \n\n', '\u2028'])('splits items at %j', (lineBreak) => {
  expect(getItemTexts(`Milk${lineBreak}Bread${lineBreak}`)).toEqual(['Milk', 'Bread']);
});

test.each([
  '- ',
  '-',
  '* ',
  '*',
  '•',
  '\t◦ ',
  '•\u2060  \u2060',
  '\uF0B7\t',
  '→ ',
  '➤ ',
  '-> ',
  '> - ',
  '[ ] ',
  '- [x] ',
  '☐ ',
  '🔲 ',
  '✅',
  '✔️ ',
])('removes the list marker %j', (marker) => {
  expect(getItemTexts(`${marker}Milk\n${marker}Bread`)).toEqual(['Milk', 'Bread']);
});

test.each([
  '1. Milk\n2. Bread',
  '1.Milk\n1.Bread',
  '7. Milk\n8. Bread',
  '1. Milk\n3. Bread',
  '- Milk\n2. Bread',
  '12) Milk\n(3) Bread',
  '1- Milk\n2.- Bread',
  'a) Milk\nb) Bread',
  '1. [ ] Milk\n- 2. Bread',
  '1、Milk\n２．Bread',
  '①Milk\n2️⃣ Bread',
])('removes the numbering of %j', (text) => {
  expect(getItemTexts(text)).toEqual(['Milk', 'Bread']);
});

test.each(['1.5 l cola', '-5% voucher', '7up', '2-ply tissues', '2 - 3 onions', '*Fresh* basil'])(
  'keeps the start of the pasted line "%s"',
  (line) => {
    expect(getItemTexts(`Milk\n${line}`)).toEqual(['Milk', line]);
  },
);

test.each(['1. Mai Zahnarzt', '-----'])('keeps the single line "%s"', (line) => {
  expect(getItemTexts(line)).toEqual([line]);
});

test('keeps leading numbers that do not count the lines', () => {
  expect(getItemTexts('3. Mai Zahnarzt\n12. Juni TÜV')).toEqual([
    '3. Mai Zahnarzt',
    '12. Juni TÜV',
  ]);
});

test.each(['- [ ]', '-', '---', '====='])('skips the line "%s"', (line) => {
  expect(getItemTexts(`- Milk\n${line}`)).toEqual(['Milk']);
});

test.each([
  'Dairy:\n- Milk\n- Butter',
  'Dairy:\n1. Milk\n2. Butter',
  '1. Dairy:\n- Milk\n- Butter',
  '**Dairy:**\n- Milk\n- Butter',
  '# Weekly\n## Dairy\n- Milk\n- Butter',
])('skips the headings of %j', (text) => {
  expect(getItemTexts(text)).toEqual(['Milk', 'Butter']);
});

test.each(['Milk:\nButter: 2', '- Milk:\n- Butter: 2', '1. Milk:\n2. Butter: 2'])(
  'keeps the item that ends with a colon in %j',
  (text) => {
    expect(getItemTexts(text)).toEqual(['Milk:', 'Butter: 2']);
  },
);
