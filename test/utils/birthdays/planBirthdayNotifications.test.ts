import { REMINDER_OFFSETS } from '@/constants/birthdays';
import { planBirthdayNotifications } from '@/utils/birthdays/planBirthdayNotifications';
import { createFormatters } from '@/utils/createFormatters';
import { createPerson } from '@test/support/birthdayFixtures';
import { TEST_LOCALE } from '@test/support/createTestDevice';

function planRequests(overrides, startTime = '2027-01-08T08:00') {
  const formatters = createFormatters(TEST_LOCALE, null);
  return planBirthdayNotifications(createPerson(overrides), new Date(startTime), formatters);
}

test('plans each offset at the reminder time, on both sides of a daylight saving change', () => {
  const requests = planRequests({ offsets: REMINDER_OFFSETS });

  expect(requests.map(({ triggerAtMs }) => new Date(triggerAtMs))).toEqual([
    new Date('2027-03-03T09:00'),
    new Date('2027-03-19T09:00'),
    new Date('2027-03-26T09:00'),
    new Date('2027-03-30T09:00'),
    new Date('2027-04-01T09:00'),
    new Date('2027-04-02T09:00'),
  ]);
});

test.each([
  ['2027-03-26T08:59', '2027-03-26T09:00'],
  ['2027-03-26T09:00', '2028-03-26T09:00'],
])('at %s the one-week reminder is planned for %s', (startTime, expectedTime) => {
  const [request] = planRequests({ offsets: ['7d'] }, startTime);

  expect(new Date(request.triggerAtMs)).toEqual(new Date(expectedTime));
});

test('gives the name, the date and the age', () => {
  expect(planRequests({ offsets: ['7d'] })).toMatchObject([
    { title: 'Maya’s birthday is in a week', body: 'Fri, Apr 2 · turns 36' },
  ]);
});

test('gives no age without a birth year', () => {
  expect(planRequests({ offsets: ['0d'], year: null })).toMatchObject([{ body: 'Fri, Apr 2' }]);
});

test('a changed reminder time changes the identifier', () => {
  const [morningRequest] = planRequests({ remindTime: '09:00' });
  const [eveningRequest] = planRequests({ remindTime: '18:00' });

  expect(eveningRequest.identifier).not.toBe(morningRequest.identifier);
});
