import {setTimeZone} from '../../test/timeZone';
import {
  addDays,
  countDaysBetween,
  createDeviceInstant,
  getLocalDate,
  getLocalMinuteOfDay,
  listWeekDates,
} from './dates';

test('getLocalDate uses utcOffsetMin, not the device time zone', () => {
  setTimeZone('Asia/Tokyo');
  expect(getLocalDate('2027-01-13T02:25:00.000Z', -360)).toBe('2027-01-12');
});

test('getLocalMinuteOfDay supports offsets that are not whole hours', () => {
  expect(getLocalMinuteOfDay('2027-01-13T00:00:00.000Z', 345)).toBe(345);
});

test('addDays crosses a 25-hour day', () => {
  setTimeZone('Europe/London');
  expect(addDays('2027-10-31', 1)).toBe('2027-11-01');
});

test('countDaysBetween crosses a 23-hour day', () => {
  setTimeZone('Europe/London');
  expect(countDaysBetween('2027-03-28', '2027-03-29')).toBe(1);
});

test('createDeviceInstant keeps the wall clock on the day of a clock change', () => {
  setTimeZone('Europe/London');
  expect(createDeviceInstant('2027-03-28', 540).toISOString()).toBe(
    '2027-03-28T08:00:00.000Z',
  );
});

test.each(['2027-01-04', '2027-01-08', '2027-01-10'])(
  'the week of %s starts on Monday 4 January',
  date => {
    expect(listWeekDates(date)[0]).toBe('2027-01-04');
  },
);
