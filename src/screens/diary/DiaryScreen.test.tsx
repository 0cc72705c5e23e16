import {screen, within} from '@testing-library/react-native';

import {createTestAdapters} from '../../../test/adapters/createTestAdapters';
import {buildTwoWeekDiary} from '../../../test/diary/buildTwoWeekDiary';
import {categories, walking} from '../../../test/diary/categories';
import {
  buildActivityAt,
  buildPainAt,
  repeatPain,
} from '../../../test/diary/entries';
import {TEST_DATE} from '../../../test/factories';
import {
  pickInstant,
  pressButton,
  pressSheetButton,
  typeText,
} from '../../../test/interactions';
import {advanceTime, renderScreen} from '../../../test/render';
import {setTimeZone} from '../../../test/timeZone';
import {listDates, MS_PER_MINUTE} from '../../utils/dates';
import {DiaryScreen} from './DiaryScreen';

const records = {
  categories,
  activityEntries: [
    {
      ...buildActivityAt(walking, '2026-01-11T09:00', 25),
      source: 'plan' as const,
    },
  ],
  painEntries: [
    buildPainAt('2026-01-11T10:00', 3),
    buildPainAt('2026-01-11T18:00', 6),
  ],
};

function getSelectedDay() {
  return within(screen.getByTestId('selected-day'));
}

test('an empty diary offers the first entry', async () => {
  await renderScreen(DiaryScreen);
  expect(screen.getByText('No entries yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Log activity'})).toBeOnTheScreen();
});

test('a day of a three-year diary that is still being read shows a loading state', async () => {
  const adapters = createTestAdapters();
  const {getMany} = adapters.storage;
  jest
    .spyOn(adapters.storage, 'getMany')
    .mockImplementation(keys =>
      keys.some(key => key.includes('2024-06'))
        ? new Promise(() => {})
        : getMany(keys),
    );
  const dates = listDates(TEST_DATE, 3 * 365);

  await renderScreen(DiaryScreen, {
    adapters,
    records: {painEntries: repeatPain(dates, '08:00', 4)},
    params: {date: '2024-06-15'},
  });

  expect(getSelectedDay().getByText('Opening your diary…')).toBeOnTheScreen();
  expect(screen.queryByText(/No entries yet|Nothing logged/)).toBeNull();
});

test('a day shows its mean pain, active minutes and the source of each activity', async () => {
  await renderScreen(DiaryScreen, {records, params: {date: '2026-01-11'}});
  expect(
    getSelectedDay().getByText('Average pain 4.5 • 25 active min'),
  ).toBeOnTheScreen();
  expect(getSelectedDay().getByText(/25 min • From plan/)).toBeOnTheScreen();
});

test('in Chicago, a walk at 10:00 and pain at 20:25 are under the same day', async () => {
  setTimeZone('America/Chicago');
  await renderScreen(DiaryScreen, {
    now: '2026-01-13T03:00:00Z',
    records: {
      categories,
      activityEntries: [
        {
          ...buildActivityAt(walking, '2026-01-12T16:00', 30),
          utcOffsetMin: -360,
        },
      ],
      painEntries: [
        {...buildPainAt('2026-01-13T02:25', 6), utcOffsetMin: -360},
      ],
    },
  });
  expect(screen.getByTestId('selected-day')).toHaveTextContent(
    /Monday 12 January.*10:00.*20:25/,
  );
});

test('an entry dated tomorrow, logged further east, is listed', async () => {
  const entry = {...buildPainAt('2026-01-12T11:30', 5), utcOffsetMin: 780};
  await renderScreen(DiaryScreen, {records: {painEntries: [entry]}});
  expect(screen.getByText('Tuesday 13 January')).toBeOnTheScreen();
});

describe('date selection', () => {
  test('follows today over midnight', async () => {
    await renderScreen(DiaryScreen, {records, now: '2026-01-12T23:59:00Z'});
    await advanceTime(2 * MS_PER_MINUTE);
    expect(getSelectedDay().getByText('Tuesday 13 January')).toBeOnTheScreen();
  });

  test('opens the day that the chart shows', async () => {
    await renderScreen(DiaryScreen, {records});
    await pressButton(/^Sun 11 Jan.*show entries/);
    expect(getSelectedDay().getByText('Sunday 11 January')).toBeOnTheScreen();
  });

  test('does not pass today when it moves a week forward', async () => {
    await renderScreen(DiaryScreen, {records, params: {date: '2026-01-11'}});
    await pressButton('Next week');
    expect(getSelectedDay().getByText('Monday 12 January')).toBeOnTheScreen();
  });

  test('reaches a date years ago through the picker', async () => {
    const painEntries = [
      buildPainAt('2019-05-02T10:00', 8),
      ...records.painEntries,
    ];
    await renderScreen(DiaryScreen, {records: {painEntries}});

    await pressButton(/choose another date/);
    await pickInstant('Go to date', '2019-05-03T12:00:00Z');

    expect(await screen.findByText('Thursday 2 May 2019')).toBeOnTheScreen();
    expect(screen.queryByText('Sunday 11 January')).toBeNull();
  });
});

test('a forgotten entry is added to a past day', async () => {
  await renderScreen(DiaryScreen, {records, params: {date: '2026-01-09'}});

  await pressButton('Log pain');
  await typeText('Pain level', '7');
  await pressSheetButton('Save');

  expect(getSelectedDay().getByText('Average pain 7.0')).toBeOnTheScreen();
});

test('a deleted entry returns with Undo', async () => {
  await renderScreen(DiaryScreen, {records, params: {date: '2026-01-11'}});

  await pressButton(/^Level 6/);
  await pressSheetButton('Delete');
  expect(getSelectedDay().getByText(/Average pain 3\.0/)).toBeOnTheScreen();

  await pressButton('Undo');
  expect(getSelectedDay().getByText(/Average pain 4\.5/)).toBeOnTheScreen();
});

describe('twelve weeks', () => {
  const twoWeeks = buildTwoWeekDiary({level: 6, minutes: 80}, {level: 4});

  test('compares the last 7 days with the baseline', async () => {
    await renderScreen(DiaryScreen, {records: twoWeeks});
    expect(screen.root).toHaveTextContent(
      /Week 2 of 12.*4\.0Average painwas 6\.0100Active minwas 80/,
    );
  });

  test('continues after week 12', async () => {
    await renderScreen(DiaryScreen, {
      records: twoWeeks,
      now: '2026-03-24T12:00:00Z',
    });
    expect(screen.getByText('Week 13')).toBeOnTheScreen();
    expect(screen.getByText('Since you began')).toBeOnTheScreen();
  });
});
