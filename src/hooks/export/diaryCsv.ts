import sortBy from 'lodash/sortBy';
import Papa from 'papaparse';

import {i18n} from '../../i18n';
import type {Category, Diary} from '../../types/records';
import {
  getLocalDate,
  getLocalMinuteOfDay,
  serializeTime,
} from '../../utils/dates';

/** Papa Parse's default pattern misses a formula that contains a line break. */
const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]/;
/** Some spreadsheets also split an unquoted cell at these characters. */
const OTHER_DELIMITER_PATTERN = /[;\t]/;

function createTimeCells(
  timestamp: string,
  utcOffsetMin: number,
): Record<'date' | 'time' | 'timestamp', string> {
  return {
    date: getLocalDate(timestamp, utcOffsetMin),
    time: serializeTime(getLocalMinuteOfDay(timestamp, utcOffsetMin)),
    timestamp: new Date(timestamp).toISOString(),
  };
}

/** Returns one row per entry, oldest first, at the wall clock where it was logged. */
export function createDiaryCsv(
  {
    activityEntries,
    painEntries,
  }: Pick<Diary, 'activityEntries' | 'painEntries'>,
  categoriesById: Partial<Record<string, Category>>,
): string {
  const {columns, entryTypes} = i18n.t('export', {
    ns: 'settings',
    returnObjects: true,
  });
  const categoryTypes = i18n.t('categoryTypes', {returnObjects: true});
  const sources = i18n.t('activity.sources', {
    ns: 'logging',
    returnObjects: true,
  });

  const activityRows = activityEntries.map(entry => {
    const category = categoriesById[entry.categoryId];
    return {
      ...createTimeCells(entry.start, entry.utcOffsetMin),
      entryType: entryTypes.activity,
      categoryName: category?.name,
      categoryType: category && categoryTypes[category.type],
      durationMin: entry.durationMin,
      effort: entry.effort,
      source: sources[entry.source],
      note: entry.note,
    };
  });
  const painRows = painEntries.map(entry => ({
    ...createTimeCells(entry.at, entry.utcOffsetMin),
    entryType: entryTypes.pain,
    level: entry.level,
    note: entry.note,
  }));
  const rows: Record<string, unknown>[] = sortBy(
    [...activityRows, ...painRows],
    'timestamp',
  );
  const columnKeys = Object.keys(columns);

  const csv = Papa.unparse(
    [
      Object.values(columns),
      ...rows.map(row => columnKeys.map(key => row[key])),
    ],
    {
      escapeFormulae: FORMULA_PATTERN,
      quotes: cell => OTHER_DELIMITER_PATTERN.test(cell),
    },
  );
  // Without the byte order mark, Excel decodes UTF-8 with a legacy code page.
  return Papa.BYTE_ORDER_MARK + csv;
}
