import type { ReactElement } from 'react';

import { type Colors, DARK_COLORS, LIGHT_COLORS } from '@/constants/theme';
import type { WidgetSnapshot } from '@/interfaces/WidgetHost';
import { APP_URL, createWidgetUrl } from '@/utils/deepLinks';

import { BirthdaysWidget } from './views/BirthdaysWidget';
import { ChecklistWidget } from './views/ChecklistWidget';
import { MessageWidget } from './views/MessageWidget';
import { limitFontScale } from './views/widgetLayout';

function createWidgetElement(
  { id, metrics, content }: WidgetSnapshot,
  colors: Colors,
): ReactElement {
  const theme = { colors, metrics: limitFontScale(metrics) };
  switch (content.type) {
    case 'list':
      return <ChecklistWidget theme={theme} list={content} />;
    case 'birthdays':
      return <BirthdaysWidget theme={theme} birthdays={content.birthdays} />;
    case 'listNotSelected':
    case 'listDeleted':
      return <MessageWidget theme={theme} messageName={content.type} url={createWidgetUrl(id)} />;
    case 'startupFailed':
      return <MessageWidget theme={theme} messageName={content.type} url={APP_URL} />;
  }
}

/**
 * Returns one tree for each system colour scheme. The library calls the components in views/ as
 * plain functions, so they cannot use hooks or fragments, or return null.
 */
export function createWidgetElements(
  snapshot: WidgetSnapshot,
): Record<'light' | 'dark', ReactElement> {
  const { appearance } = snapshot;
  return {
    light: createWidgetElement(snapshot, appearance === 'dark' ? DARK_COLORS : LIGHT_COLORS),
    dark: createWidgetElement(snapshot, appearance === 'light' ? LIGHT_COLORS : DARK_COLORS),
  };
}
