import {act, screen} from '@testing-library/react-native';

import {createTestAdapters} from '../../../test/adapters/createTestAdapters';
import {buildReminder} from '../../../test/factories';
import {emitAppState} from '../../../test/interactions';
import {renderScreen} from '../../../test/render';
import {useReminderLifecycle} from './useReminderLifecycle';

const TIMES = ['09:00', '14:00', '20:00'];
const EXPECTED_SCHEDULE = TIMES.map(time => ({
  time,
  title: 'Evenday',
  body: 'Have a moment to check in?',
}));

function ReminderHost() {
  useReminderLifecycle();
  return null;
}

async function launchWithReminders() {
  const adapters = createTestAdapters();
  adapters.reminderScheduler.permission = 'granted';
  await renderScreen(ReminderHost, {
    adapters,
    records: {reminders: TIMES.map(time => buildReminder({time}))},
  });
  return {adapters, scheduler: adapters.reminderScheduler};
}

it('schedules each reminder with text that reveals nothing about health', async () => {
  const {scheduler} = await launchWithReminders();

  expect(scheduler.schedule).toEqual(EXPECTED_SCHEDULE);
});

it('schedules each time once after the scheduler is emptied and the app launches twice', async () => {
  const {adapters, scheduler} = await launchWithReminders();
  scheduler.schedule = [];

  for (let launchIndex = 0; launchIndex < 2; launchIndex += 1) {
    await screen.unmount();
    await renderScreen(ReminderHost, {adapters, isSeeded: false});
  }

  expect(scheduler.schedule).toEqual(EXPECTED_SCHEDULE);
});

it('restores the schedule on foreground', async () => {
  const {scheduler} = await launchWithReminders();
  scheduler.schedule = [];

  await emitAppState('active');

  expect(scheduler.schedule).toEqual(EXPECTED_SCHEDULE);
});

it('empties the schedule once the permission is revoked', async () => {
  const {scheduler} = await launchWithReminders();
  scheduler.permission = 'denied';

  await emitAppState('active');

  expect(scheduler.schedule).toEqual([]);
});

it('keeps the schedule when the app closes', async () => {
  const {scheduler} = await launchWithReminders();

  await screen.unmount();

  expect(scheduler.schedule).toEqual(EXPECTED_SCHEDULE);
});

it.each(['getPermission', 'replaceSchedule'] as const)(
  'reports a failure of %s',
  async method => {
    const {scheduler} = await launchWithReminders();
    jest.spyOn(scheduler, method).mockRejectedValue(new Error('failure'));

    await emitAppState('active');

    expect(screen.getByText(/couldn’t set your reminders/)).toBeOnTheScreen();
  },
);

it('opens Log pain when a notification is pressed', async () => {
  const {scheduler} = await launchWithReminders();

  await act(() => scheduler.pressNotification());

  expect(await screen.findByText('How is your pain?')).toBeOnTheScreen();
});
