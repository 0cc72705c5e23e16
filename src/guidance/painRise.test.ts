import {buildPainAt} from '../../test/diary/entries';
import {buildDiary} from '../../test/factories';
import {detectPainRise} from '.';

test.each([
  ['a rise of 3', {'01': [2], '14': [5]}, true],
  ['a rise of 2.5', {'01': [2], '14': [4, 5]}, false],
  [
    'a rise of 3 between inexact means',
    {
      '07': [1, 1, 1, 1, 1, 1, 1, 1, 1, 2],
      '08': [4, 4, 4, 4, 4, 4, 4, 4, 4, 5],
    },
    true,
  ],
  ['a fall of 3', {'07': [5], '08': [2]}, false],
  [
    'many entries on one bad day',
    {'07': [3], '08': [8, 8, 8, 8], '09': [3]},
    false,
  ],
  ['an empty previous week', {'08': [1], '14': [9]}, false],
  ['an empty current week', {'07': [1], '15': [9]}, false],
])('detectPainRise with %s (%j) is %s', (_, levelsByDay, expected) => {
  const painEntries = Object.entries<number[]>(levelsByDay).flatMap(
    ([day, levels]) =>
      levels.map(level => buildPainAt(`2026-01-${day}T10:00`, level)),
  );
  expect(detectPainRise(buildDiary({painEntries}), '2026-01-14')).toBe(
    expected,
  );
});
