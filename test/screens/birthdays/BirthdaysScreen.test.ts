import { screen } from '@testing-library/react-native';

import { createLunarBirthday, createSolarBirthday } from '@test/support/birthdayFixtures';
import { renderBirthdays } from '@test/support/renderBirthdays';
import { enterText, flushEffects, pressButton, runInApp } from '@test/support/userActions';

const BIRTHDAY_TODAY = createSolarBirthday(1, 8, 1993);
const TIME_TO_MIDNIGHT_MS = 16 * 60 * 60 * 1000;

function getHighlightCard() {
  return screen.getByRole('button', { name: /^Next birthday/ });
}

async function searchBirthdays(query) {
  await pressButton('Search');
  await enterText('Search birthdays', query);
}

test('shows the empty state without people', async () => {
  await renderBirthdays();

  expect(screen.getByText('No birthdays yet')).toBeOnTheScreen();
});

test('highlights the next birthday with a gift idea that is not given yet', async () => {
  const giftIdeas = [
    { text: 'Scarf', given: true },
    { text: 'Tea', given: false },
  ];

  await renderBirthdays({ name: 'Ben' }, { ...BIRTHDAY_TODAY, giftIdeas });

  expect(getHighlightCard()).toHaveAccessibleName(
    'Next birthday: Maya turns 34 today. Gift idea: Tea',
  );
});

test('a row gives the days left, the date, the age and the lunar date', async () => {
  await renderBirthdays({ name: 'Grandma', ...createLunarBirthday(12, 8, 1945) });

  expect(screen.getByRole('button', { name: /^Grandma,/ })).toHaveAccessibleName(
    'Grandma, in 7 days, Fri, Jan 15 · turns 81, Lunar month 12, day 8',
  );
});

test('a row explains a 29 February birthday in a common year', async () => {
  await renderBirthdays(createSolarBirthday(2, 29));

  expect(screen.getByText('Sun, Feb 28 · born Feb 29')).toBeOnTheScreen();
});

test('lists a second birthday of today below the highlight card', async () => {
  await renderBirthdays({ ...BIRTHDAY_TODAY, name: 'Zoe' }, BIRTHDAY_TODAY);

  expect(screen.getByRole('button', { name: /^Zoe, today/ })).toBeOnTheScreen();
});

test('groups by month, with a birthday that has passed under next year', async () => {
  await renderBirthdays({ month: 1, day: 2 }, { month: 3, day: 9 }, { month: 1, day: 20 });

  const titles = screen.getAllByText(/^(January|March)/).map(({ props }) => props.children);
  expect(titles).toEqual(['January', 'March', 'January 2028']);
});

test('a birthday stays "Today" until midnight', async () => {
  await renderBirthdays(BIRTHDAY_TODAY);

  await flushEffects(TIME_TO_MIDNIGHT_MS - 1000);

  expect(screen.getByText('Today')).toBeOnTheScreen();
});

test('refreshes at midnight', async () => {
  await renderBirthdays(BIRTHDAY_TODAY);

  await flushEffects(TIME_TO_MIDNIGHT_MS);

  expect(getHighlightCard()).toHaveAccessibleName(/turns 35 in 364 days/);
});

test('refreshes on resume', async () => {
  const { device } = await renderBirthdays(createSolarBirthday(1, 12));
  jest.setSystemTime(new Date('2027-01-11T10:00'));

  await runInApp(() => device.fakes.appLifecycle.emitEvent('resume'));

  expect(getHighlightCard()).toHaveAccessibleName(/Maya has a birthday tomorrow/);
});

test('search lists only the matching names, ignoring accents', async () => {
  await renderBirthdays({ ...BIRTHDAY_TODAY, name: 'Tomás' }, { name: 'Ben' });

  await searchBirthdays('tomas');

  expect(screen.getByText(/^(Tomás|Ben)$/)).toHaveTextContent('Tomás');
});

test('search says when nothing matches', async () => {
  await renderBirthdays({});

  await searchBirthdays('zebra');

  expect(screen.getByText('No matches')).toBeOnTheScreen();
});

test('the Android back action closes the search', async () => {
  const { device } = await renderBirthdays({});
  await searchBirthdays('zebra');

  await runInApp(device.fakes.backButton.pressButton);

  expect(getHighlightCard()).toBeOnTheScreen();
});
