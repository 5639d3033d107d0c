import { FONT_FAMILIES } from '@/constants/theme';

import type { CameraScene } from '@dev/fakes/createFakeCamera';

export const SCENE_WIDTH = 1200;

interface SceneText {
  text: string;
  font: string;
  x: number;
  y: number;
}

interface SceneDrawing {
  height: number;
  backgroundColor: string;
  textColor: string;
  rectangles: { x: number; y: number; width: number; height: number; color: string }[];
  texts: SceneText[];
}

const HEADING_FONT = `64px ${FONT_FAMILIES.semibold}`;
const CARD_FONT = `56px ${FONT_FAMILIES.medium}`;
const COLUMN_OFFSETS = [90, 440, 960];
const ROW_HEIGHT = 76;

const STATEMENT_ROWS = [
  ['Statement date', '31/12/2026'],
  ['Account holder', 'Sam Rivera'],
  ['Sort code', '12-34-56'],
  ['Account number', '98765432'],
  ['IBAN', 'GB82 WEST 1234 5698 7654 32'],
  [],
  ['12/01', 'Opening balance', '1,204.50'],
  ['12/09', 'Corner Grocer', '-42.18'],
  ['12/15', 'City Transit', '-65.00'],
  ['12/28', 'Salary', '2,150.00'],
  ['12/31', 'Closing balance', '3,247.32'],
  [],
  ['Questions? Call 020 7946 0018'],
];

// From Walden by Henry David Thoreau (1854), which is in the public domain.
const PAGE_LINES = [
  'WALDEN',
  '',
  'I went to the woods because I wished',
  'to live deliberately, to front only the es-',
  'sential facts of life, and see if I could',
  'not learn what it had to teach, and not,',
  'when I came to die, discover that I had',
  'not lived.',
  'I did not wish to live what was not life,',
  'living is so dear; nor did I wish to prac-',
  'tise resignation, unless it was quite nec-',
  'essary. I wanted to live deep and suck',
  'out all the marrow of life, to live so stur-',
  'dily and Spartan-like as to put to rout',
  'all that was not life, to cut a broad',
  'swath and shave close, to drive life into',
];

function createTable(rows: string[][], font: string, top: number): SceneText[] {
  return rows.flatMap((cells, rowIndex) =>
    cells.map((text, columnIndex) => ({
      text,
      font,
      x: COLUMN_OFFSETS[columnIndex] ?? 0,
      y: top + rowIndex * ROW_HEIGHT,
    })),
  );
}

export const SCENE_DRAWINGS: Record<CameraScene, SceneDrawing> = {
  card: {
    height: 757,
    backgroundColor: '#32415F',
    textColor: '#FFFFFF',
    rectangles: [{ x: 90, y: 210, width: 165, height: 120, color: '#C9B26B' }],
    texts: [
      { text: 'Harbour Bank', font: HEADING_FONT, x: 90, y: 135 },
      { text: '4242  4242  4242  4242', font: `96px ${FONT_FAMILIES.medium}`, x: 90, y: 480 },
      { text: 'SAM RIVERA', font: CARD_FONT, x: 90, y: 660 },
      { text: '08/29', font: CARD_FONT, x: 935, y: 660 },
    ],
  },
  statement: {
    height: 1350,
    backgroundColor: '#FAFAFA',
    textColor: '#1A1A1A',
    rectangles: [{ x: 90, y: 645, width: 1020, height: 3, color: '#CCCCCC' }],
    texts: [
      { text: 'Harbour Bank', font: HEADING_FONT, x: 90, y: 150 },
      ...createTable(STATEMENT_ROWS, '38px Arial, sans-serif', 280),
    ],
  },
  'book page': {
    height: 1500,
    backgroundColor: '#F4ECDA',
    textColor: '#2B2418',
    rectangles: [],
    texts: createTable(
      PAGE_LINES.map((line) => [line]),
      '62px "Times New Roman", serif',
      180,
    ),
  },
  blank: {
    height: 757,
    backgroundColor: '#262626',
    textColor: '#262626',
    rectangles: [],
    texts: [],
  },
};
