import {setTimeZone} from '../../test/timeZone';
import {
  areIntervalsOverlapping,
  moveEntryTime,
  shiftEntryTime,
} from './entryTime';

const CHICAGO_EVENING = {
  timestamp: '2027-01-13T02:25:00.000Z',
  utcOffsetMin: -360,
};

beforeEach(() => setTimeZone('Europe/London'));

test('moveEntryTime takes the device offset of the new date', () => {
  const winterTime = {timestamp: '2027-11-01T09:00:00.000Z', utcOffsetMin: 0};
  expect(moveEntryTime(winterTime, '2027-10-30', 540)).toEqual({
    timestamp: '2027-10-30T08:00:00.000Z',
    utcOffsetMin: 60,
  });
});

test('moveEntryTime keeps the offset of another time zone', () => {
  expect(moveEntryTime(CHICAGO_EVENING, '2027-01-12', 600)).toEqual({
    timestamp: '2027-01-12T16:00:00.000Z',
    utcOffsetMin: -360,
  });
});

test('shiftEntryTime keeps the offset of another time zone', () => {
  expect(shiftEntryTime(CHICAGO_EVENING, -15)).toEqual({
    timestamp: '2027-01-13T02:10:00.000Z',
    utcOffsetMin: -360,
  });
});

test('shiftEntryTime steps back over the hour that a clock change skips', () => {
  const summerTime = {timestamp: '2027-03-28T01:00:00.000Z', utcOffsetMin: 60};
  expect(shiftEntryTime(summerTime, -15)).toEqual({
    timestamp: '2027-03-28T00:45:00.000Z',
    utcOffsetMin: 0,
  });
});

test.each([
  ['2027-01-12T10:29:00.000Z', true],
  ['2027-01-12T10:30:00.000Z', false],
  ['2027-01-12T09:31:00.000Z', true],
  ['2027-01-12T09:30:59.000Z', false],
])('30 minutes from %s overlap 10:00 to 10:30: %s', (start, expected) => {
  const interval = {start: '2027-01-12T10:00:40.000Z', durationMin: 30};
  expect(areIntervalsOverlapping(interval, {start, durationMin: 30})).toBe(
    expected,
  );
});
