import Papa from 'papaparse';

import {
  buildActivityEntry,
  buildCategory,
  buildDiary,
  buildPainEntry,
} from '../../../test/factories';
import type {Diary} from '../../types/records';
import {createDiaryCsv} from './diaryCsv';

const CATEGORY = buildCategory({name: 'Work, desk'});

function exportRows(records: Partial<Diary>, category = CATEGORY) {
  const csv = createDiaryCsv(buildDiary(records), {[category.id]: category});
  return Papa.parse<Record<string, string>>(csv, {header: true}).data;
}

it('keeps commas, quotes, line breaks and accents in their columns', () => {
  const note = 'sore, "sharp"\nå';

  expect(
    exportRows({
      activityEntries: [buildActivityEntry({categoryId: CATEGORY.id, note})],
    }),
  ).toEqual([
    {
      Date: '2026-01-12',
      Time: '09:00',
      Entry: 'Activity',
      'Pain level (0-10)': '',
      Category: 'Work, desk',
      'Category type': 'Light',
      Minutes: '30',
      'Effort (1-5)': '2',
      Source: 'Logged by you',
      Note: note,
      'Time in UTC': '2026-01-12T09:00:00.000Z',
    },
  ]);
});

it.each([
  '=1+1',
  '+1',
  '-1',
  '@SUM(A1)',
  '\t=1+1',
  ' =1+1',
  '=1+1\nsore',
  '＝1+1',
])('prefixes the note %j with an apostrophe, so it is not a formula', note => {
  const [row] = exportRows({painEntries: [buildPainEntry({note})]});

  expect(row.Note).toBe(`'${note}`);
});

it('escapes a formula in a category name', () => {
  const category = buildCategory({name: '=1+1'});

  const [row] = exportRows(
    {activityEntries: [buildActivityEntry({categoryId: category.id})]},
    category,
  );

  expect(row.Category).toBe("'=1+1");
});

it('quotes a note that contains a semicolon', () => {
  const diary = buildDiary({painEntries: [buildPainEntry({note: 'a;=1+1'})]});

  expect(createDiaryCsv(diary, {})).toContain(',"a;=1+1",');
});

it('starts with a byte order mark', () => {
  expect(createDiaryCsv(buildDiary(), {})).toMatch(/^\uFEFFDate,/);
});

it('writes pain level 0 rather than an empty cell', () => {
  const [row] = exportRows({painEntries: [buildPainEntry({level: 0})]});

  expect(row['Pain level (0-10)']).toBe('0');
});

it('uses the wall clock at which an entry was logged', () => {
  const entry = buildPainEntry({
    at: '2026-01-13T02:25:00.000Z',
    utcOffsetMin: -360,
  });

  expect(exportRows({painEntries: [entry]})).toMatchObject([
    {Date: '2026-01-12', Time: '20:25'},
  ]);
});

it('sorts both kinds of entry together, oldest first', () => {
  const rows = exportRows({
    activityEntries: [buildActivityEntry({start: '2026-01-12T09:00:00Z'})],
    painEntries: [
      buildPainEntry({at: '2026-01-12T10:00:00Z'}),
      buildPainEntry({at: '2026-01-12T08:00:00Z'}),
    ],
  });

  expect(rows.map(row => row.Time)).toEqual(['08:00', '09:00', '10:00']);
});
