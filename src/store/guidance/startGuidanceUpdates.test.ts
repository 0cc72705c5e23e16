import {buildPlan, TEST_DATE} from '../../../test/factories';
import {buildLoggedDays} from '../../../test/store/loggedDays';
import {startDevice} from '../../../test/store/startDevice';
import {setTimeZone} from '../../../test/timeZone';
import {listDates} from '../../utils/dates';
import {selectUser} from '../account/selectors';
import {foregroundChanged} from '../app/appSlice';
import {saveRecord, saveRecords} from '../records/thunks';
import {selectBaselineProgress, selectEffects} from './guidanceSlice';
import {GUIDANCE_DELAY_MS} from './startGuidanceUpdates';

const records = buildLoggedDays(listDates(TEST_DATE, 7));
const waitForGuidance = () => jest.advanceTimersByTimeAsync(GUIDANCE_DELAY_MS);

it('recomputes after a save has resolved, not before', async () => {
  const device = await startDevice();

  await device.dispatch(saveRecords(records));
  expect(selectBaselineProgress(device.getState()).dayCount).toBe(0);

  await waitForGuidance();
  expect(selectBaselineProgress(device.getState()).dayCount).toBe(7);
  expect(selectEffects(device.getState())).toMatchObject([{sampleCount: 7}]);
});

it('does not recompute after a plan edit', async () => {
  const device = await startDevice({records});
  const effects = selectEffects(device.getState());

  await device.dispatch(saveRecord('plans', buildPlan()));
  await waitForGuidance();

  expect(selectEffects(device.getState())).toBe(effects);
});

it('drops samples that aged out while the app was in the background', async () => {
  const device = await startDevice({records});
  device.dispatch(foregroundChanged(false));

  jest.setSystemTime(new Date('2026-03-01T08:00:00Z'));
  device.dispatch(foregroundChanged(true));
  await waitForGuidance();

  expect(selectEffects(device.getState())).toMatchObject([{sampleCount: 0}]);
});

it('sets baselineStart to the first day with both kinds of entry', async () => {
  const device = await startDevice({records});

  expect(selectUser(device.getState())?.baselineStart).toBe('2026-01-06');
});

it("updates the user's timezone after travel", async () => {
  const device = await startDevice();
  device.dispatch(foregroundChanged(false));

  setTimeZone('America/Chicago');
  device.dispatch(foregroundChanged(true));
  await waitForGuidance();

  expect(selectUser(device.getState())?.timezone).toBe('America/Chicago');
});
