import type { NotificationRequest } from '@/interfaces/NotificationScheduler';
import type { Person } from '@/schemas/birthdays';
import { planBirthdayNotifications } from '@/utils/birthdays/planBirthdayNotifications';
import type { Formatters } from '@/utils/createFormatters';
import { APP_URL, createListUrl } from '@/utils/deepLinks';
import { parseLocalDateTime } from '@/utils/lists/localDateTime';

export interface ItemReminder {
  itemId: string;
  itemName: string;
  listId: string;
  listTitle: string;
  /** Wall-clock time, `YYYY-MM-DDTHH:mm`. */
  reminderAt: string;
}

export interface ReminderData {
  itemReminders: ItemReminder[];
  people: Person[];
}

function createItemRequest({
  itemId,
  itemName,
  listId,
  listTitle,
  reminderAt,
}: ItemReminder): NotificationRequest {
  return {
    identifier: `item:${itemId}:${reminderAt}`,
    title: itemName,
    body: `From your list “${listTitle}”`,
    triggerAtMs: parseLocalDateTime(reminderAt).getTime(),
    url: createListUrl(listId),
  };
}

/** Returns every notification that is due after `startTime`, soonest first. */
export function planNotifications(
  { itemReminders, people }: ReminderData,
  startTime: Date,
  formatters: Formatters,
): NotificationRequest[] {
  const itemRequests = itemReminders
    .map(createItemRequest)
    .filter(({ triggerAtMs }) => triggerAtMs > startTime.getTime());
  const birthdayRequests = people.flatMap((person) =>
    planBirthdayNotifications(person, startTime, formatters),
  );
  return [...itemRequests, ...birthdayRequests].sort(
    (first, second) => first.triggerAtMs - second.triggerAtMs,
  );
}

/** When `plan` exceeds `maxCount`, the last slot asks the user to open the app. */
export function limitNotifications(
  plan: NotificationRequest[],
  maxCount: number,
): NotificationRequest[] {
  const keptRequests = plan.slice(0, maxCount - 1);
  const lastKeptRequest = keptRequests.at(-1);
  if (plan.length <= maxCount || !lastKeptRequest) return plan;
  return [
    ...keptRequests,
    {
      identifier: 'open-app',
      title: 'Open Tuckbox to keep your reminders coming',
      body: 'Your phone holds only so many at a time. Opening the app schedules the next ones.',
      triggerAtMs: lastKeptRequest.triggerAtMs,
      url: APP_URL,
    },
  ];
}
