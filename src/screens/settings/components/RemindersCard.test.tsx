import {screen} from '@testing-library/react-native';

import {createTestAdapters} from '../../../../test/adapters/createTestAdapters';
import type {FakeReminderScheduler} from '../../../../test/adapters/fakeReminderScheduler';
import {buildReminder} from '../../../../test/factories';
import {
  pickInstant,
  pressButton,
  pressControl,
  pressSheetButton,
  selectRadio,
} from '../../../../test/interactions';
import {renderScreen} from '../../../../test/render';
import {useReminderLifecycle} from '../../../hooks/reminders/useReminderLifecycle';
import {RemindersCard} from './RemindersCard';

function RemindersHost() {
  useReminderLifecycle();
  return <RemindersCard />;
}

async function renderReminders(
  times: string[],
  schedulerState: Partial<FakeReminderScheduler> = {},
) {
  const adapters = createTestAdapters();
  const scheduler = Object.assign(
    adapters.reminderScheduler,
    {permission: 'granted'},
    schedulerState,
  );
  await renderScreen(RemindersHost, {
    adapters,
    records: {reminders: times.map(time => buildReminder({time}))},
  });
  return {
    adapters,
    scheduler,
    listTimes: () => scheduler.schedule.map(({time}) => time),
  };
}

it('requests the permission only when the first reminder is saved', async () => {
  const {scheduler, listTimes} = await renderReminders([], {
    permission: 'undetermined',
  });
  await pressSheetButton('Add a reminder');
  expect(scheduler.permission).toBe('undetermined');

  await pressSheetButton('Save');

  expect(listTimes()).toEqual(['09:00']);
});

it('suggests a time that has no reminder yet', async () => {
  const {listTimes} = await renderReminders(['09:00']);

  await pressSheetButton('Add a reminder');
  await pressSheetButton('Save');

  expect(listTimes()).toEqual(['09:00', '14:00']);
});

it('reschedules a reminder to the picked time', async () => {
  const {listTimes} = await renderReminders(['09:00']);
  await pressSheetButton('Change the 9:00 reminder');
  await pressButton('9:00, tap for an exact time');

  await pickInstant('Reminder time', '2025-01-15T07:42Z');
  await pressSheetButton('Save');

  expect(listTimes()).toEqual(['07:42']);
});

it('steps backwards across midnight', async () => {
  const {listTimes} = await renderReminders(['00:00']);
  await pressSheetButton('Change the 0:00 reminder');

  await pressButton('15 minutes earlier');
  await pressSheetButton('Save');

  expect(listTimes()).toEqual(['23:45']);
});

it('rejects a duplicate time inline', async () => {
  await renderReminders(['09:00']);
  await pressSheetButton('Add a reminder');

  await selectRadio('Morning');
  await pressSheetButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(
    /already have a reminder at 9:00/,
  );
});

it('keeps the sheet open with an error when the save fails', async () => {
  const {adapters, listTimes} = await renderReminders([]);
  await pressSheetButton('Add a reminder');
  adapters.storage.failOnce('write');

  await pressSheetButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/be saved on this phone/);
  expect(listTimes()).toEqual([]);
});

it('cancels a reminder that is switched off', async () => {
  const {listTimes} = await renderReminders(['09:00', '20:00']);

  await pressControl('Reminder at 9:00', 'switch');

  expect(listTimes()).toEqual(['20:00']);
});

it('restores a deleted reminder with Undo', async () => {
  const {listTimes} = await renderReminders(['09:00']);
  await pressSheetButton('Change the 9:00 reminder');
  await pressSheetButton('Delete reminder');
  expect(listTimes()).toEqual([]);

  await pressButton('Undo');

  expect(listTimes()).toEqual(['09:00']);
});

it.each([3, 4])(
  'offers no further reminder when %i exist',
  async reminderCount => {
    await renderReminders(
      ['08:00', '12:00', '16:00', '20:00'].slice(0, reminderCount),
    );

    expect(screen.getAllByRole('switch')).toHaveLength(reminderCount);
    expect(screen.queryByText('Add a reminder')).toBeNull();
  },
);

it('requests the permission for reminders from another device', async () => {
  const {listTimes} = await renderReminders(['09:00'], {
    permission: 'undetermined',
  });

  await pressButton('Allow notifications');

  expect(listTimes()).toEqual(['09:00']);
});

it.each([
  [{permission: 'denied'}, 'Open phone settings', 'openSystemSettings'],
  [{allowsExactAlarms: false}, 'Allow exact times', 'openExactAlarmSettings'],
] as const)('with %j, "%s" calls %s', async (schedulerState, label, method) => {
  const {scheduler} = await renderReminders(['09:00'], schedulerState);
  const openSettings = jest.spyOn(scheduler, method);

  await pressButton(label);

  expect(openSettings).toHaveBeenCalledTimes(1);
});

describe('a failed permission request', () => {
  beforeEach(() =>
    renderReminders(['09:00'], {
      permission: 'undetermined',
      requestPermission: () => Promise.reject(new Error('Request failed')),
    }),
  );

  it('is reported after Save', async () => {
    await pressSheetButton('Add a reminder');
    await pressSheetButton('Save');

    expect(screen.getByText(/couldn’t set your reminders/)).toBeOnTheScreen();
  });

  it('is reported after "Allow notifications"', async () => {
    await pressButton('Allow notifications');

    expect(screen.getByRole('alert')).toHaveTextContent(/went wrong/);
  });
});
