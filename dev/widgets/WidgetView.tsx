import type { WidgetSnapshot } from '@/interfaces/WidgetHost';
import type { ReactNode } from 'react';

import { buildNativeTree, type WidgetNodeProps } from './buildNativeTree';
import { WidgetNodeView } from './WidgetNodeView';
import './widgets.css';

interface WidgetViewProps {
  label: string;
  snapshot: WidgetSnapshot;
  colorScheme: 'light' | 'dark';
  onClick: (props: WidgetNodeProps) => void;
}

export function WidgetView({ label, snapshot, colorScheme, onClick }: WidgetViewProps): ReactNode {
  const { widthDp, heightDp } = snapshot.metrics;
  const rootNode = buildNativeTree(snapshot, colorScheme);
  return (
    <div role="group" aria-label={label} style={{ width: widthDp, height: heightDp }}>
      <WidgetNodeView node={rootNode} onClick={onClick} />
    </div>
  );
}
