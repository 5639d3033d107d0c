import type { CSSProperties, ReactNode } from 'react';

import type { WidgetNode, WidgetNodeProps } from './buildNativeTree';

// android.view.Gravity has 3 bits for each axis. The vertical bits start at bit 4.
const GRAVITY_AXIS_MASK = 0b111;
const GRAVITY_VERTICAL_SHIFT = 4;
const ALIGNMENT_BY_GRAVITY: Record<number, string> = { 0b001: 'center', 0b101: 'flex-end' };

interface WidgetNodeViewProps {
  node: WidgetNode;
  onClick: (props: WidgetNodeProps) => void;
}

/** Draws a native widget tree with CSS flexbox, which approximates Android's LinearLayout. */
export function WidgetNodeView({ node, onClick }: WidgetNodeViewProps): ReactNode {
  const { type, props, children } = node;
  const { color, fontFamily, fontSize } = props;
  const style = { ...getBoxStyle(props), ...getFlexStyle(props), color, fontFamily, fontSize };
  if (props.svgString) {
    const url = `data:image/svg+xml,${encodeURIComponent(props.svgString)}`;
    return <img alt="" src={url} style={style} />;
  }
  return (
    <div data-widget-node={type} style={style}>
      {props.clickAction && (
        <button aria-label={props.accessibilityLabel} onClick={() => onClick(props)} />
      )}
      {props.text}
      {children.map((child, index) => (
        <WidgetNodeView key={index} node={child} onClick={onClick} />
      ))}
    </div>
  );
}

function formatEdges(edges: WidgetNodeProps['margin']): string | undefined {
  return edges && `${edges.top}px ${edges.right}px ${edges.bottom}px ${edges.left}px`;
}

function getBoxStyle(props: WidgetNodeProps): CSSProperties {
  return {
    width: props.width === 'match_parent' ? '100%' : props.width,
    height: props.height === 'match_parent' ? '100%' : props.height,
    margin: formatEdges(props.margin),
    padding: formatEdges(props.padding),
    borderWidth: formatEdges(props.borderWidth),
    borderColor: props.borderColor?.top,
    borderTopLeftRadius: props.borderRadius?.topLeft,
    borderTopRightRadius: props.borderRadius?.topRight,
    borderBottomRightRadius: props.borderRadius?.bottomRight,
    borderBottomLeftRadius: props.borderRadius?.bottomLeft,
    backgroundColor: props.backgroundColor,
  };
}

function getAlignment(axisGravity: number): string {
  return ALIGNMENT_BY_GRAVITY[axisGravity & GRAVITY_AXIS_MASK] ?? 'flex-start';
}

function getFlexStyle({ orientation, weight, gravity = 0 }: WidgetNodeProps): CSSProperties {
  const isRow = orientation === 'HORIZONTAL';
  const horizontalAlignment = getAlignment(gravity);
  const verticalAlignment = getAlignment(gravity >> GRAVITY_VERTICAL_SHIFT);
  return {
    flexGrow: weight,
    flexDirection: isRow ? 'row' : 'column',
    justifyContent: isRow ? horizontalAlignment : verticalAlignment,
    alignItems: isRow ? verticalAlignment : horizontalAlignment,
  };
}
