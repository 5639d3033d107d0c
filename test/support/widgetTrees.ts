import type { WidgetNode, WidgetNodeProps } from '@dev/widgets/buildNativeTree';

export const DEFAULT_METRICS = { widthDp: 300, heightDp: 380, fontScale: 1 };

export function flattenProps(node: WidgetNode): WidgetNodeProps[] {
  return [node.props, ...node.children.flatMap(flattenProps)];
}

/** Returns the visible text in reading order, without icon glyphs. */
export function getWidgetTexts(node: WidgetNode) {
  return flattenProps(node)
    .filter(({ text, fontFamily }) => text !== undefined && fontFamily !== 'Ionicons')
    .map(({ text }) => text);
}
