import {screen} from '@testing-library/react-native';

import {
  buildActivityEntry,
  buildGoal,
  buildPainEntry,
} from '../../../test/factories';
import {
  pressSheetButton,
  selectRadio,
  typeText,
} from '../../../test/interactions';
import {
  buildLoggedDays,
  buildPlannedDay,
  walking,
} from '../../../test/plans/planRecords';
import {renderScreen} from '../../../test/render';
import {setTimeZone} from '../../../test/timeZone';
import {TodayScreen} from './TodayScreen';

const categories = [walking];
const walkingEntry = buildActivityEntry({categoryId: walking.id});

test('welcomes a user without entries', async () => {
  await renderScreen(TodayScreen);

  expect(screen.getByText('Welcome to Evenday')).toBeOnTheScreen();
  expect(
    screen.getByText('No entries yet, log your first activity.'),
  ).toBeOnTheScreen();
});

test.each([
  ['Add one pain level to make today count', [walkingEntry], []],
  ['Add one activity to make today count', [], [buildPainEntry()]],
  ['Today counts towards your plan', [walkingEntry], [buildPainEntry()]],
])('says "%s"', async (hint, activityEntries, painEntries) => {
  await renderScreen(TodayScreen, {
    records: {categories, activityEntries, painEntries},
  });

  expect(screen.getByText(hint)).toBeOnTheScreen();
});

test('counts a morning walk and an evening pain entry in Chicago as one day', async () => {
  setTimeZone('America/Chicago');
  const utcOffsetMin = -360;

  await renderScreen(TodayScreen, {
    now: '2026-01-13T03:00:00Z',
    records: {
      categories,
      activityEntries: [
        {...walkingEntry, start: '2026-01-12T16:00:00.000Z', utcOffsetMin},
      ],
      painEntries: [
        buildPainEntry({at: '2026-01-13T02:25:00.000Z', utcOffsetMin}),
      ],
    },
  });

  expect(screen.getByText('Day 1 of 7')).toBeOnTheScreen();
  expect(screen.getByLabelText('Monday 12 January, logged')).toBeOnTheScreen();
});

test('opens a day of the week in the Diary', async () => {
  const {navigationActions} = await renderScreen(TodayScreen, {
    now: '2026-01-14T12:00:00Z',
  });

  await selectRadio('Tuesday 13 January');

  expect(navigationActions).toMatchObject([
    {payload: {params: {screen: 'Diary', params: {date: '2026-01-13'}}}},
  ]);
});

test.each([
  [40, '30 of 40 minutes today'],
  [30, 'Reached today, with 30 minutes'],
])(
  'shows the progress toward a goal of %i minutes',
  async (targetMinutesPerDay, expected) => {
    const goals = [buildGoal({categoryId: walking.id, targetMinutesPerDay})];

    await renderScreen(TodayScreen, {
      records: {categories, goals, activityEntries: [walkingEntry]},
    });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  },
);

test('uses the singular for a goal of 1 minute', async () => {
  const goals = [buildGoal({categoryId: walking.id, targetMinutesPerDay: 1})];
  await renderScreen(TodayScreen, {records: {categories, goals}});

  expect(screen.getByText('0 of 1 minute today')).toBeOnTheScreen();
});

test.each([
  [5, 1],
  [4, 0],
])(
  'after a rise from 2 to %i during the baseline, shows %i pain-rise banners',
  async (level, bannerCount) => {
    const painEntries = [
      buildPainEntry({at: '2026-01-03T10:00:00.000Z', level: 2}),
      buildPainEntry({level}),
    ];

    await renderScreen(TodayScreen, {records: {painEntries}});

    expect(
      screen.queryAllByText(/contact your healthcare provider/),
    ).toHaveLength(bannerCount);
  },
);

test('unlocks the plan when the seventh day gets its pain entry', async () => {
  const records = buildLoggedDays(6);
  await renderScreen(TodayScreen, {
    records: {
      ...records,
      activityEntries: [...records.activityEntries, walkingEntry],
    },
  });

  await pressSheetButton('Log pain');
  await typeText('Pain level', '3');
  await pressSheetButton('Save');

  expect(await screen.findByText('Your first plan is ready')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', {name: /^Adjust Gardening/}),
  ).toBeOnTheScreen();
});

test('keeps an existing plan when a deleted entry leaves 6 baseline days', async () => {
  await renderScreen(TodayScreen, {
    records: {...buildPlannedDay(), ...buildLoggedDays(6)},
  });

  expect(screen.getByRole('heading', {name: 'Your plan'})).toBeOnTheScreen();
});
