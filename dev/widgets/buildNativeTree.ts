import type { WidgetSnapshot } from '@/interfaces/WidgetHost';
import { createWidgetElements } from '@/widgets/createWidgetElements';
// The package's entry point does not export the builder that it runs before each native draw.
import { buildWidgetTree } from 'react-native-android-widget/src/api/build-widget-tree';
import { z } from 'zod';

const sizeSchema = z.union([z.number().nonnegative(), z.literal('match_parent')]);
const colorSchema = z.string().regex(/^#[\dA-F]{6}$/);
const edgeSchema = z.enum(['top', 'right', 'bottom', 'left']);
const cornerSchema = z.enum(['topLeft', 'topRight', 'bottomRight', 'bottomLeft']);

// Strict, so that a property which WidgetNodeView does not draw fails instead of being ignored.
const nodePropsSchema = z
  .strictObject({
    width: sizeSchema,
    height: sizeSchema,
    weight: z.int(),
    orientation: z.enum(['HORIZONTAL', 'VERTICAL']),
    gravity: z.int(),
    margin: z.record(edgeSchema, z.number()),
    padding: z.record(edgeSchema, z.number()),
    borderWidth: z.record(edgeSchema, z.number()),
    borderColor: z.record(edgeSchema, colorSchema),
    borderRadius: z.record(cornerSchema, z.number()),
    backgroundColor: colorSchema,
    text: z.string(),
    color: colorSchema,
    fontFamily: z.string(),
    fontSize: z.number(),
    allowFontScaling: z.literal(false),
    maxLines: z.literal(1),
    truncate: z.literal('END'),
    svgString: z.string(),
    clickAction: z.string(),
    clickActionData: z.record(z.string(), z.string()),
    accessibilityLabel: z.string(),
  })
  .partial();

const nodeSchema = z.object({
  type: z.enum(['LinearLayoutWidget', 'SvgWidget', 'TextWidget']),
  props: nodePropsSchema,
  get children(): z.ZodArray<typeof nodeSchema> {
    return z.array(nodeSchema);
  },
});

export type WidgetNode = z.infer<typeof nodeSchema>;
export type WidgetNodeProps = WidgetNode['props'];

/** Returns the tree that the library sends to its Android module for `snapshot`. */
export function buildNativeTree(
  snapshot: WidgetSnapshot,
  colorScheme: 'light' | 'dark',
): WidgetNode {
  return nodeSchema.parse(buildWidgetTree(createWidgetElements(snapshot)[colorScheme]));
}
