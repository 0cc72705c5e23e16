import {startDevice} from '../../../test/store/startDevice';
import {foregroundChanged} from '../app/appSlice';
import {selectNow, selectToday} from './clockSlice';

it('changes the date at midnight while the app is open', async () => {
  const device = await startDevice({}, '2026-01-12T23:59:29Z');

  await jest.advanceTimersByTimeAsync(30_000);

  expect(selectToday(device.getState())).toBe('2026-01-13');
});

it('updates on foreground without waiting for a timer', async () => {
  const device = await startDevice({}, '2026-01-12T23:50:00Z');
  const morning = new Date('2026-01-13T07:00:00Z');
  device.dispatch(foregroundChanged(false));

  jest.setSystemTime(morning);
  device.dispatch(foregroundChanged(true));

  expect(selectNow(device.getState())).toEqual(morning);
});
