import {fireEvent, screen} from '@testing-library/react-native';

import {TEST_DATE} from '../../../test/factories';
import {
  emitAppState,
  pressControl,
  pressSheetButton,
  selectRadio,
} from '../../../test/interactions';
import {buildPlannedDay, restBlock} from '../../../test/plans/planRecords';
import {advanceTime, renderApp, renderScreen} from '../../../test/render';
import {selectLoadedPlans} from '../../store/records/selectors';
import {TodayScreen} from './TodayScreen';

const WALKING_CHECKBOX = 'Done: Walking at 8:00';
const records = buildPlannedDay();

test('shows each block with its reason', async () => {
  await renderScreen(TodayScreen, {records});

  expect(screen.getByText('14:00 • 55 min • 5 min shorter')).toBeOnTheScreen();
  expect(
    screen.getByText('14:55 • 15 min • After gardening'),
  ).toBeOnTheScreen();
});

test('shows no unlock card after the first plan day', async () => {
  await renderScreen(TodayScreen, {records});

  expect(screen.queryByText('Your first plan is ready')).toBeNull();
});

test('gives the curve a text alternative', async () => {
  await renderScreen(TodayScreen, {records});

  expect(
    screen.getByLabelText(
      /Highest about 6, early afternoon\. It starts at 3\.0/,
    ),
  ).toBeOnTheScreen();
});

test.each([
  ['With nothing planned', []],
  ['too early to link', [restBlock]],
])('explains a flat curve with "%s"', async (reason, blocks) => {
  await renderScreen(TodayScreen, {records: buildPlannedDay({blocks})});

  expect(screen.getByText(reason, {exact: false})).toBeOnTheScreen();
});

test.each([
  ['12:00', 0],
  ['18:00', 1],
])('a first open at %s shows %i late-start notes', async (time, noteCount) => {
  await renderScreen(TodayScreen, {records, now: `${TEST_DATE}T${time}:00Z`});

  expect(screen.queryAllByText(/Tick off what you did/)).toHaveLength(
    noteCount,
  );
});

describe('Done', () => {
  test('creates one entry for two taps 80 ms apart', async () => {
    await renderScreen(TodayScreen, {records});

    await fireEvent.press(screen.getByLabelText(WALKING_CHECKBOX));
    await advanceTime(80);
    await pressControl(WALKING_CHECKBOX, 'checkbox');

    expect(screen.getAllByText(/From plan/)).toHaveLength(1);
    expect(screen.getByText('30 of 85 active minutes done')).toBeOnTheScreen();
  });

  test('Undo deletes the entry', async () => {
    await renderScreen(TodayScreen, {records});
    await pressControl(WALKING_CHECKBOX, 'checkbox');

    await pressSheetButton('Undo');

    expect(screen.queryByText(/From plan/)).toBeNull();
  });

  test('can be reverted from the block sheet', async () => {
    await renderScreen(TodayScreen, {records});
    await pressControl(WALKING_CHECKBOX, 'checkbox');

    await pressSheetButton(/^Adjust Walking/);
    await pressSheetButton('Not done yet');

    expect(screen.getByLabelText(WALKING_CHECKBOX)).not.toBeChecked();
  });

  test('reports a failed write', async () => {
    const {adapters} = await renderScreen(TodayScreen, {records});
    adapters.storage.failOnce('write');

    await pressControl(WALKING_CHECKBOX, 'checkbox');

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  });

  test('is set by a logged activity that overlaps the block', async () => {
    await renderScreen(TodayScreen, {records, now: `${TEST_DATE}T08:40:00Z`});

    await pressSheetButton('Log activity');
    await selectRadio('Walking');
    await pressSheetButton('Save');

    expect(screen.getByLabelText(WALKING_CHECKBOX)).toBeChecked();
  });
});

describe('midnight', () => {
  const now = `${TEST_DATE}T23:59:50Z`;

  test('closes the plan and generates a new one while the screen stays open', async () => {
    const {store} = await renderScreen(TodayScreen, {records, now});

    await advanceTime(60_000);
    await screen.findByText('Your plan');

    expect(selectLoadedPlans(store.getState())).toMatchObject([
      {date: TEST_DATE, status: 'closed'},
      {date: '2026-01-13', status: 'draft'},
    ]);
  });

  test('shows a new plan and the new time when the app is open at 23:50 and resumes at 07:00', async () => {
    await renderApp({records, now: `${TEST_DATE}T23:50:00Z`});
    await pressControl(WALKING_CHECKBOX, 'checkbox');

    jest.setSystemTime(new Date('2026-01-13T07:00:00Z'));
    await emitAppState('active');

    expect(await screen.findByLabelText(WALKING_CHECKBOX)).not.toBeChecked();
    await pressSheetButton('Log pain');
    expect(screen.getByText('Now, 7:00')).toBeOnTheScreen();
  });

  test('offers Retry when the new plan cannot be stored', async () => {
    const {adapters} = await renderScreen(TodayScreen, {records, now});
    await advanceTime(1_000);
    adapters.storage.failOnce('write');
    await advanceTime(60_000);
    await screen.findByText('Today’s plan is not ready');

    await pressSheetButton('Retry');

    expect(screen.getByText('Your plan')).toBeOnTheScreen();
  });
});
