import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  EventType,
  type Notification,
  RepeatFrequency,
  type TimestampTrigger,
  TriggerType,
} from '@notifee/react-native';
import {AppRegistry, Platform} from 'react-native';

import {setTimeZone} from '../../../test/timeZone';
import type {ReminderScheduler} from '../../types/reminderScheduler';
import {createReminderScheduler} from './reminderScheduler';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock'),
);

const mockedNotifee = jest.mocked(notifee);
const registerTask = jest
  .spyOn(AppRegistry, 'registerHeadlessTask')
  .mockImplementation();
const triggersById = new Map<
  string,
  {notification: Notification; trigger: TimestampTrigger}
>();
let scheduler: ReminderScheduler;

mockedNotifee.createTriggerNotification.mockImplementation(
  async (notification, trigger) => {
    const id = String(notification.id);
    triggersById.set(id, {notification, trigger: trigger as TimestampTrigger});
    return id;
  },
);
mockedNotifee.cancelNotification.mockImplementation(async id => {
  triggersById.delete(id);
});
mockedNotifee.getTriggerNotificationIds.mockImplementation(async () => [
  ...triggersById.keys(),
]);
mockedNotifee.getTriggerNotifications.mockImplementation(async () => [
  ...triggersById.values(),
]);
mockedNotifee.getInitialNotification.mockResolvedValue(null);

function scheduleTimes(...times: string[]) {
  return scheduler.replaceSchedule(
    times.map(time => ({time, title: 'Title', body: 'Body'})),
  );
}

function listDeliveryTimes() {
  return [...triggersById.values()].map(({trigger}) =>
    new Date(trigger.timestamp).toISOString(),
  );
}

function emitBackgroundEvent(type: EventType, id = '09:00') {
  return mockedNotifee.onBackgroundEvent.mock.calls[0][0]({
    type,
    detail: {notification: {id}},
  });
}

function addPressListener() {
  const listener = jest.fn();
  scheduler.onNotificationPress(listener);
  return listener;
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  setTimeZone('Europe/London');
  jest.useFakeTimers({now: new Date('2027-10-30T06:00Z')});
  triggersById.clear();
  scheduler = createReminderScheduler();
});

describe('replaceSchedule', () => {
  it('creates a daily trigger whose notification opens the app', async () => {
    await scheduleTimes('09:00');

    expect(triggersById.get('09:00')).toMatchObject({
      notification: {
        title: 'Title',
        body: 'Body',
        android: {
          channelId: mockedNotifee.createChannel.mock.calls[0][0].id,
          smallIcon: 'ic_notification',
          pressAction: {id: 'default'},
        },
      },
      trigger: {
        type: TriggerType.TIMESTAMP,
        timestamp: Date.parse('2027-10-30T08:00Z'),
        repeatFrequency: RepeatFrequency.DAILY,
        alarmManager: {type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE},
      },
    });
  });

  it('uses an inexact alarm without the exact alarm permission', async () => {
    (notifee.getNotificationSettings as jest.Mock).mockResolvedValueOnce({
      android: {alarm: AndroidNotificationSetting.DISABLED},
    });

    await scheduleTimes('09:00');

    expect(triggersById.get('09:00')?.trigger.alarmManager).toEqual({
      type: AlarmType.SET_AND_ALLOW_WHILE_IDLE,
    });
  });

  it('cancels only the times that left the schedule', async () => {
    await scheduleTimes('09:00', '14:00');

    await scheduleTimes('14:00', '20:00');

    expect(mockedNotifee.cancelNotification.mock.calls).toEqual([['09:00']]);
  });

  it('applies a cancellation after an update that is still pending', async () => {
    await Promise.all([scheduleTimes('09:00'), scheduleTimes()]);

    expect(listDeliveryTimes()).toEqual([]);
  });

  it('accepts an update after a failed one', async () => {
    mockedNotifee.createChannel.mockRejectedValueOnce(new Error('failure'));
    await expect(scheduleTimes('09:00')).rejects.toThrow('failure');

    await scheduleTimes('09:00');

    expect(listDeliveryTimes()).toEqual(['2027-10-30T08:00:00.000Z']);
  });
});

describe('while the app is closed on Android', () => {
  it('keeps 09:00 local time across the end of daylight saving time', async () => {
    await scheduleTimes('09:00');
    jest.setSystemTime(new Date('2027-10-30T08:00:01Z'));

    await emitBackgroundEvent(EventType.DELIVERED);

    expect(listDeliveryTimes()).toEqual(['2027-10-31T09:00:00.000Z']);
  });

  it('does not skip a deferred reminder when another is delivered', async () => {
    await scheduleTimes('09:00', '09:15');
    jest.setSystemTime(new Date('2027-10-30T08:20Z'));

    await emitBackgroundEvent(EventType.DELIVERED);

    expect(listDeliveryTimes()).toContain('2027-10-30T08:15:00.000Z');
  });

  it('keeps 09:00 local time after a time zone change', async () => {
    await scheduleTimes('09:00');
    setTimeZone('America/Chicago');

    const runTask = registerTask.mock.calls[0][1]();
    await runTask({});

    expect(listDeliveryTimes()).toEqual(['2027-10-30T14:00:00.000Z']);
  });
});

describe('onNotificationPress', () => {
  it('reports a press in the foreground', () => {
    const listener = addPressListener();

    mockedNotifee.onForegroundEvent.mock.calls[0][0]({
      type: EventType.PRESS,
      detail: {},
    });

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports an earlier press to the first listener only', async () => {
    await emitBackgroundEvent(EventType.PRESS);

    expect(addPressListener()).toHaveBeenCalledTimes(1);
    expect(addPressListener()).not.toHaveBeenCalled();
  });

  it('reports the notification that launched the app', async () => {
    mockedNotifee.getInitialNotification.mockResolvedValueOnce({
      notification: {id: '09:00'},
      pressAction: {id: 'default'},
    });

    scheduler = createReminderScheduler();
    await jest.runAllTimersAsync();

    expect(addPressListener()).toHaveBeenCalledTimes(1);
  });
});
