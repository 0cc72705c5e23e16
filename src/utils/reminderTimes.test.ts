import {buildReminder} from '../../test/factories';
import {setTimeZone} from '../../test/timeZone';
import {getNextOccurrence, listEnabledTimes} from './reminderTimes';

describe('getNextOccurrence in Europe/London', () => {
  beforeEach(() => setTimeZone('Europe/London'));

  it.each`
    scenario                     | time       | now                       | expected
    ${'later today'}             | ${'14:00'} | ${'2027-01-12T13:59:59Z'} | ${'2027-01-12T14:00Z'}
    ${'exactly now'}             | ${'14:00'} | ${'2027-01-12T14:00Z'}    | ${'2027-01-13T14:00Z'}
    ${'earlier today'}           | ${'14:00'} | ${'2027-01-12T15:00Z'}    | ${'2027-01-13T14:00Z'}
    ${'on the last day of BST'}  | ${'09:00'} | ${'2027-10-29T08:00Z'}    | ${'2027-10-30T08:00Z'}
    ${'on the first day of GMT'} | ${'09:00'} | ${'2027-10-30T08:00Z'}    | ${'2027-10-31T09:00Z'}
    ${'in the repeated hour'}    | ${'01:30'} | ${'2027-10-31T00:30Z'}    | ${'2027-11-01T01:30Z'}
    ${'in the skipped hour'}     | ${'01:30'} | ${'2027-03-27T12:00Z'}    | ${'2027-03-29T00:30Z'}
  `('returns $expected for a time $scenario', ({time, now, expected}) => {
    expect(getNextOccurrence(time, new Date(now))).toEqual(new Date(expected));
  });

  it('rejects a time that does not exist on any date', () => {
    expect(() => getNextOccurrence('25:00', new Date())).toThrow(RangeError);
  });
});

describe('listEnabledTimes', () => {
  it('omits a disabled reminder', () => {
    const reminders = [
      buildReminder({time: '09:00', enabled: false}),
      buildReminder({time: '20:00'}),
    ];

    expect(listEnabledTimes(reminders)).toEqual(['20:00']);
  });

  it('lists a time once when two reminders share it', () => {
    const reminders = [
      buildReminder({time: '09:00'}),
      buildReminder({time: '09:00'}),
    ];

    expect(listEnabledTimes(reminders)).toEqual(['09:00']);
  });
});
