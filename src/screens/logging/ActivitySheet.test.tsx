import {fireEvent, screen} from '@testing-library/react-native';

import {
  buildActivityEntry,
  buildCategory,
  buildPlan,
  buildPlanBlock,
  TEST_NOW,
} from '../../../test/factories';
import {
  doubleTapButton,
  pickInstant,
  pressButton,
  pressSheetButton,
  selectRadio,
  typeText,
} from '../../../test/interactions';
import {getDiary, LoggingScreen} from '../../../test/loggingSteps';
import {renderScreen} from '../../../test/render';
import type {RecordSet} from '../../types/records';

const walking = buildCategory({name: 'Walking'});
const earlierWalk = buildActivityEntry({
  categoryId: walking.id,
  durationMin: 45,
  effort: 4,
});

async function startWalkingEntry(
  records: Partial<RecordSet> = {},
  now = TEST_NOW,
) {
  const rendered = await renderScreen(LoggingScreen, {
    records: {categories: [walking], ...records},
    now,
  });
  await pressSheetButton('Log activity');
  await selectRadio('Walking');
  return rendered;
}

test('an activity starts at now minus its duration', async () => {
  const {store} = await startWalkingEntry();
  await pressSheetButton('Save');
  expect(getDiary(store).activityEntries).toMatchObject([
    {
      categoryId: walking.id,
      durationMin: 30,
      start: expect.stringContaining('T11:30'),
      source: 'manual',
    },
  ]);
});

test('duration and effort default to the last entry of the category', async () => {
  await startWalkingEntry({activityEntries: [earlierWalk]});
  expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('45');
  expect(screen.getByRole('radio', {name: '4, Hard'})).toBeChecked();
});

test('selecting a category keeps a duration that the user set', async () => {
  await startWalkingEntry({activityEntries: [earlierWalk]});
  await selectRadio('30 min');
  await selectRadio('Walking');
  expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('30');
});

test('a missing category is refused inline', async () => {
  await renderScreen(LoggingScreen, {records: {categories: [walking]}});
  await pressSheetButton('Log activity');
  await pressSheetButton('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('Choose what you did.');
});

test('a duration with surrounding spaces is accepted', async () => {
  const {store} = await startWalkingEntry();
  await typeText('Minutes', ' 45 ');
  await pressSheetButton('Save');
  expect(getDiary(store).activityEntries).toMatchObject([{durationMin: 45}]);
});

test.each(['', '0', '721'])('duration %j is refused inline', async duration => {
  const {store} = await startWalkingEntry();
  await typeText('Minutes', duration);
  await pressSheetButton('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/from 1 to 720/);
  expect(getDiary(store).activityEntries).toEqual([]);
});

test('a future start is refused inline', async () => {
  const {store} = await startWalkingEntry();
  await pressButton(/Change$/);
  await pressButton('11:30');
  await pickInstant('Started at', '2026-01-12T12:01:00Z');
  await pressSheetButton('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/in the future/);
  expect(getDiary(store).activityEntries).toEqual([]);
});

test('the confirmation leads to Log pain', async () => {
  await startWalkingEntry();
  await pressSheetButton('Save');
  await pressSheetButton('Log pain now');
  expect(screen.getByText('How is your pain?')).toBeOnTheScreen();
});

test('More lists the categories beyond the five most used', async () => {
  const others = ['A', 'B', 'C', 'D', 'E'].map(name => buildCategory({name}));
  await startWalkingEntry({
    categories: [...others, walking],
    activityEntries: [earlierWalk],
  });
  expect(screen.queryByRole('radio', {name: 'E'})).toBeNull();
  await pressButton('More');
  expect(screen.getByRole('radio', {name: 'E'})).toBeOnTheScreen();
});

describe('an overlapping activity', () => {
  const records = {
    activityEntries: [{...earlierWalk, start: '2026-01-12T11:00:00.000Z'}],
  };

  test('shows a warning', async () => {
    await startWalkingEntry(records);
    expect(screen.getByRole('alert')).toHaveTextContent(
      /overlaps Walking at 11:00/,
    );
  });

  test('can be saved', async () => {
    const {store} = await startWalkingEntry(records);
    await pressSheetButton('Save');
    expect(getDiary(store).activityEntries).toHaveLength(2);
  });
});

describe('an activity that overlaps a planned block of its category', () => {
  const records = {
    plans: [
      buildPlan({
        blocks: [buildPlanBlock({categoryId: walking.id, start: '11:15'})],
      }),
    ],
  };

  test('completes the block with one entry on a double tap', async () => {
    const {store} = await startWalkingEntry(records);
    await doubleTapButton('Save');
    expect(getDiary(store).activityEntries).toMatchObject([{source: 'plan'}]);
  });

  test('stays a manual entry when the offer is declined', async () => {
    const {store} = await startWalkingEntry(records);
    await fireEvent.press(screen.getByRole('checkbox'));
    await pressSheetButton('Save');
    expect(getDiary(store).activityEntries).toMatchObject([{source: 'manual'}]);
  });
});

test.each([
  ['00:30', 'plan'],
  ['00:29', 'manual'],
])(
  '30 minutes that end at %s, before a 01:00 block, have source %s',
  async (endTime, source) => {
    const block = buildPlanBlock({categoryId: walking.id, start: '01:00'});
    const {store} = await startWalkingEntry(
      {plans: [buildPlan({blocks: [block]})]},
      `2026-01-12T${endTime}:00Z`,
    );
    await pressSheetButton('Save');
    expect(getDiary(store).activityEntries).toMatchObject([{source}]);
  },
);

describe('the entry of a done block', () => {
  const blockEntry = {...earlierWalk, source: 'plan'} as const;

  async function saveWithCategory(name: string) {
    const {store} = await renderScreen(LoggingScreen, {
      records: {
        categories: [walking, buildCategory({name: 'Housework'})],
        activityEntries: [blockEntry],
      },
    });
    await pressSheetButton(/From plan/);
    await selectRadio(name);
    await pressSheetButton('Save');
    return store;
  }

  test('keeps its id while its category and date are unchanged', async () => {
    const store = await saveWithCategory('Walking');
    expect(getDiary(store).activityEntries).toMatchObject([
      {id: blockEntry.id, source: 'plan'},
    ]);
  });

  test('becomes a manual entry with a new id when its category changes', async () => {
    const store = await saveWithCategory('Housework');
    expect(getDiary(store).activityEntries).toMatchObject([
      {id: expect.not.stringMatching(blockEntry.id), source: 'manual'},
    ]);
  });

  test('is restored by Undo after its category changed', async () => {
    const store = await saveWithCategory('Housework');
    await pressButton('Undo');
    expect(getDiary(store).activityEntries).toMatchObject([
      {id: blockEntry.id, source: 'plan'},
    ]);
  });
});
