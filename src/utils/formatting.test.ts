import {formatDate, formatMinuteOfDay, joinDetails} from './formatting';

test.each([
  [0, '0:00'],
  [581, '9:41'],
  [1439, '23:59'],
  [1470, '0:30'],
])(
  'formatMinuteOfDay formats %d as %s on a 24-hour clock',
  (minuteOfDay, expected) => {
    expect(formatMinuteOfDay(minuteOfDay, true)).toBe(expected);
  },
);

test.each([
  [0, '12:00am'],
  [719, '11:59am'],
  [720, '12:00pm'],
  [1225, '8:25pm'],
])(
  'formatMinuteOfDay formats %d as %s on a 12-hour clock',
  (minuteOfDay, expected) => {
    expect(formatMinuteOfDay(minuteOfDay, false)).toBe(expected);
  },
);

test('formatDate puts the day before the month', () => {
  expect(formatDate('2027-01-08', 'long')).toBe('Friday 8 January');
});

test('joinDetails omits empty parts', () => {
  expect(joinDetails(['8:30', null, '30 min', false])).toBe('8:30 • 30 min');
});
