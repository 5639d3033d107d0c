import { createRoot } from 'react-dom/client';

import { KeyStorePrompt } from './KeyStorePrompt';
import { Panel } from './Panel';
import type { PanelProps } from './PanelProps';
import './panel.css';

export function mountPanel(props: PanelProps): void {
  // The body element is the phone frame: the panel is its sibling, and the prompt is its child.
  const panelElement = document.documentElement.appendChild(document.createElement('aside'));
  const promptElement = document.body.appendChild(document.createElement('div'));
  createRoot(panelElement).render(<Panel {...props} />);
  createRoot(promptElement).render(<KeyStorePrompt keyStore={props.fakes.keyStore} />);
}
