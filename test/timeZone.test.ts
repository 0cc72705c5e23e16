import {setTimeZone} from './timeZone';

const TIMESTAMP = '2026-01-13T02:25:00.000Z';

test('setTimeZone changes the local fields of Date', () => {
  setTimeZone('America/Chicago');

  expect(new Date(TIMESTAMP).getHours()).toBe(20);
});

test('each test starts in UTC', () => {
  expect(new Date(TIMESTAMP).getHours()).toBe(2);
});
