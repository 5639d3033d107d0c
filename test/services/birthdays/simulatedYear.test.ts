import { SolarDay } from 'tyme4ts';

import { REMINDER_OFFSETS } from '@/constants/birthdays';
import { createPerson } from '@test/support/birthdayFixtures';
import { createTestServices } from '@test/support/createTestDevice';

const WEEK_COUNT = 53;
const DAY_COUNT = WEEK_COUNT * 7;
const OFFSET_DAY_COUNTS = [30, 14, 7, 3, 1, 0];
// The app is opened at 08:00, so these are before, at and after each visit.
const REMINDER_HOURS = ['00', '08', '09', '23'];

const PEOPLE = Array.from({ length: 100 }, (_, index) =>
  createPerson({
    name: `Person ${index}`,
    calendar: index % 5 < 2 ? 'lunar' : 'solar',
    month: 1 + (index % 12),
    day: 1 + ((index * 11) % 28),
    offsets: [...REMINDER_OFFSETS],
    remindTime: `${REMINDER_HOURS[index % REMINDER_HOURS.length]}:00`,
  }),
);

// From tyme4ts, so that no expected date comes from the code under test.
const REFERENCE_DAYS = Array.from({ length: DAY_COUNT + 31 }, (_, dayIndex) => {
  const solar = SolarDay.fromYmd(2027, 1, 8).next(dayIndex);
  return { dayIndex, solar, lunar: solar.getLunarDay() };
});

function createTime(dayIndex, hours = 8) {
  return new Date(2027, 0, 8 + dayIndex, hours);
}

function findBirthdayDayIndexes({ calendar, month, day }) {
  return REFERENCE_DAYS.filter(
    (dates) => dates[calendar].getMonth() === month && dates[calendar].getDay() === day,
  ).map(({ dayIndex }) => dayIndex);
}

function listExpectedDeliveries(person) {
  const hours = Number(person.remindTime.slice(0, 2));
  return findBirthdayDayIndexes(person)
    .flatMap((dayIndex) => OFFSET_DAY_COUNTS.map((offset) => createTime(dayIndex - offset, hours)))
    .filter((time) => time > createTime(0) && time <= createTime(DAY_COUNT))
    .map((time) => `${time.toISOString()} tuckbox://person/${person.id}`);
}

async function collectDeliveries(device, openApp) {
  const deliveries = [];
  for (let weekIndex = 1; weekIndex <= WEEK_COUNT; weekIndex += 1) {
    jest.setSystemTime(createTime(weekIndex * 7));
    deliveries.push(...device.fakes.notificationScheduler.deliverDueRequests());
    await openApp(device);
    await jest.advanceTimersByTimeAsync(0);
  }
  return deliveries.map(({ triggerAtMs, url }) => `${new Date(triggerAtMs).toISOString()} ${url}`);
}

test.each([
  ['resumed', (device) => device.fakes.appLifecycle.emitEvent('resume')],
  ['restarted', createTestServices],
])(
  '100 people get each reminder once in a year under iOS’s cap, with the app %s weekly',
  async (_, openApp) => {
    const { birthdays, reminders, device } = await createTestServices();
    birthdays.addPeople(PEOPLE);
    await reminders.requestPermission();
    const expectedDeliveries = birthdays.store.getState().flatMap(listExpectedDeliveries);

    const deliveries = await collectDeliveries(device, openApp);

    expect(deliveries.length).toBeGreaterThanOrEqual(600);
    expect(deliveries.sort()).toEqual(expectedDeliveries.sort());
  },
);
