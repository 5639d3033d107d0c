import * as fc from 'fast-check';

import type { WidgetSnapshot } from '@/interfaces/WidgetHost';
import { SAMPLE_WIDGET_CONTENTS } from '@dev/sampleData/sampleWidgetContents';
import { buildNativeTree, type WidgetNode } from '@dev/widgets/buildNativeTree';
import { DEFAULT_METRICS, flattenProps, getWidgetTexts } from '@test/support/widgetTrees';

const OUTFIT_LINE_HEIGHT_RATIO = 1.26;

function createSnapshot(stateName: string, metrics = {}): WidgetSnapshot {
  return {
    id: '1',
    appearance: 'system',
    metrics: { ...DEFAULT_METRICS, ...metrics },
    content: SAMPLE_WIDGET_CONTENTS[stateName],
  };
}

function buildTree(stateName: string, metrics = {}) {
  return buildNativeTree(createSnapshot(stateName, metrics), 'light');
}

/** Returns the height in dp below which `node` would clip its content. */
function measureMinHeight({ props, children }: WidgetNode): number {
  const { height, fontSize = 0, orientation, padding, margin } = props;
  const heights = [fontSize * OUTFIT_LINE_HEIGHT_RATIO, ...children.map(measureMinHeight)];
  const contentHeight =
    orientation === 'VERTICAL' ? heights.reduce((sum, value) => sum + value) : Math.max(...heights);
  const paddedHeight = contentHeight + (padding?.top ?? 0) + (padding?.bottom ?? 0);
  return Math.max(Number(height) || 0, paddedHeight) + (margin?.top ?? 0);
}

describe.each(['light', 'dark'] as const)('the %s tree at the minimum size', (colorScheme) => {
  test.each([
    ['list', ['Weekly', 'Milk ×2', '+10 more']],
    ['listEmpty', ['Weekly', 'Nothing here yet', 'Tap + to add items']],
    ['listCompleted', ['Weekly', 'All done', 'Tap + to add more']],
    ['saveFailed', ['Weekly', 'Milk ×2', 'Couldn’t save']],
    ['listNotSelected', ['Tuckbox', 'No list chosen', 'Tap to choose one']],
    ['listDeleted', ['Tuckbox', 'List deleted', 'Tap to pick another']],
    ['birthdays', ['Birthdays', 'Maya', 'Today']],
    ['birthdaysEmpty', ['Birthdays', 'No birthdays yet', 'Tap to add one']],
    ['startupFailed', ['Tuckbox', 'Couldn’t load', 'Tap to open the app']],
  ])('of the state %s reads %j', (stateName, expectedTexts) => {
    const snapshot = createSnapshot(stateName, { widthDp: 150, heightDp: 110 });

    expect(getWidgetTexts(buildNativeTree(snapshot, colorScheme))).toEqual(expectedTexts);
  });
});

test.each([
  ['system', 'light', '#FFFFFF'],
  ['system', 'dark', '#1E1E1E'],
  ['light', 'dark', '#FFFFFF'],
  ['dark', 'light', '#1E1E1E'],
] as const)(
  'the %s appearance on a %s launcher has a %s body',
  (appearance, colorScheme, expectedColor) => {
    const [, body] = buildNativeTree(
      { ...createSnapshot('list'), appearance },
      colorScheme,
    ).children;

    expect(body.props.backgroundColor).toBe(expectedColor);
  },
);

test('"+N more" includes the items that a short widget omits', () => {
  const texts = getWidgetTexts(buildTree('list', { heightDp: 180 }));

  expect(texts.slice(-3)).toEqual(['Coffee beans', '$12.50', '+8 more']);
});

test.each([
  [300, 380, 32],
  [225, 380, 24],
  [300, 110, 16],
])(
  'at a font scale of 2, a widget of %i by %i dp has text of %i dp',
  (widthDp, heightDp, fontSize) => {
    const tree = buildTree('list', { widthDp, heightDp, fontScale: 2 });

    expect(flattenProps(tree)).toContainEqual(
      expect.objectContaining({ text: 'Milk ×2', fontSize }),
    );
  },
);

test('builds a tree before the launcher has reported a size', () => {
  expect(getWidgetTexts(buildTree('list', { widthDp: 0, heightDp: 0 }))).toContain('Weekly');
});

test('each state fits the height of each supported size and font scale', () => {
  const stateNames = fc.constantFrom(...Object.keys(SAMPLE_WIDGET_CONTENTS));
  const supportedMetrics = fc.record({
    widthDp: fc.integer({ min: 150, max: 700 }),
    heightDp: fc.integer({ min: 110, max: 700 }),
    fontScale: fc.constantFrom(0.85, 1, 1.15, 1.3, 1.5, 1.8, 2),
  });

  fc.assert(
    fc.property(stateNames, supportedMetrics, (stateName, metrics) => {
      expect(measureMinHeight(buildTree(stateName, metrics))).toBeLessThanOrEqual(metrics.heightDp);
    }),
    { numRuns: 500 },
  );
});

test.each(Object.keys(SAMPLE_WIDGET_CONTENTS))(
  'each click target of %s has a label',
  (stateName) => {
    const unlabelledTargets = flattenProps(buildTree(stateName)).filter(
      ({ clickAction, accessibilityLabel }) => clickAction && !accessibilityLabel,
    );

    expect(unlabelledTargets).toEqual([]);
  },
);
