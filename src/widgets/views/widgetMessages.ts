import type { IconName } from '@/components/ui/Icon';
import type { TintName } from '@/constants/theme';

interface Message {
  icon: IconName;
  tint: TintName;
  title: string;
  hint: string;
}

export const WIDGET_MESSAGES = {
  listNotSelected: {
    icon: 'list',
    tint: 'green',
    title: 'No list chosen',
    hint: 'Tap to choose one',
  },
  listDeleted: { icon: 'trash', tint: 'amber', title: 'List deleted', hint: 'Tap to pick another' },
  listEmpty: {
    icon: 'create',
    tint: 'green',
    title: 'Nothing here yet',
    hint: 'Tap + to add items',
  },
  listCompleted: {
    icon: 'checkmark-done',
    tint: 'green',
    title: 'All done',
    hint: 'Tap + to add more',
  },
  birthdaysEmpty: {
    icon: 'gift',
    tint: 'green',
    title: 'No birthdays yet',
    hint: 'Tap to add one',
  },
  startupFailed: {
    icon: 'alert',
    tint: 'amber',
    title: 'Couldn’t load',
    hint: 'Tap to open the app',
  },
} satisfies Record<string, Message>;

export type WidgetMessageName = keyof typeof WIDGET_MESSAGES;

export function getMessageLabel(messageName: WidgetMessageName): string {
  const { title, hint } = WIDGET_MESSAGES[messageName];
  return `${title}. ${hint}`;
}
