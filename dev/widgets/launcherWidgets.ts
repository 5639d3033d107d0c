import type { LauncherWidget } from './createFakeLauncher';

export const CHECKLIST_WIDGET: LauncherWidget = { name: 'ChecklistWidget', id: '1' };
export const BIRTHDAYS_WIDGET: LauncherWidget = { name: 'BirthdaysWidget', id: '2' };

export const WIDGET_SIZE_NAMES = ['4x4', '4x3', '4x2', '2x2', 'minimum'] as const;

/** Typical portrait sizes by launcher cells. `minimum` is the limit in app.config.ts. */
export const WIDGET_SIZES = {
  '4x4': { widthDp: 300, heightDp: 380 },
  '4x3': { widthDp: 300, heightDp: 280 },
  '4x2': { widthDp: 300, heightDp: 180 },
  '2x2': { widthDp: 170, heightDp: 180 },
  minimum: { widthDp: 150, heightDp: 110 },
};
