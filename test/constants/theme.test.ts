import { DARK_COLORS, LIGHT_COLORS, TINTS } from '@/constants/theme';

/** WCAG 2.2, "relative luminance". */
function calculateLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(color.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(...colors: string[]) {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function createPairs(foregrounds: string[], backgrounds: string[]) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => ({ foreground, background })),
  );
}

const TEXT_PAIRS = [
  ...Object.values(TINTS),
  ...createPairs(
    ['text', 'textSecondary', 'accentText', 'warningText', 'danger'],
    ['background', 'surface', 'divider'],
  ),
  ...createPairs(
    ['textSecondaryOnHeader', 'accent', 'warningOnHeader', 'dangerOnHeader'],
    ['headerControl', 'surfaceInverse'],
  ),
  { foreground: 'textOnAccent', background: 'accent' },
  { foreground: 'textOnDanger', background: 'danger' },
];

test.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s text colours have a contrast ratio of at least 4.5', (_colorScheme, colors) => {
  const failingPairs = TEXT_PAIRS.filter(
    ({ foreground, background }) =>
      calculateContrastRatio(colors[foreground], colors[background]) < 4.5,
  );

  expect(failingPairs).toEqual([]);
});
