import {getTimeZone, uses24HourClock} from 'react-native-localize';

import {deviceLocale} from './deviceLocale';

jest.mock('react-native-localize', () => ({
  getTimeZone: jest.fn(),
  uses24HourClock: jest.fn(),
}));

it.each(['Europe/London', 'America/Chicago'])(
  'reads the current time zone %s',
  timeZone => {
    jest.mocked(getTimeZone).mockReturnValue(timeZone);

    expect(deviceLocale.getTimeZone()).toBe(timeZone);
  },
);

it.each([true, false])('reads the current 24-hour setting %s', is24Hour => {
  jest.mocked(uses24HourClock).mockReturnValue(is24Hour);

  expect(deviceLocale.uses24HourClock()).toBe(is24Hour);
});
