import {buildPainEntry, TEST_DATE, TEST_NOW} from '../../../test/factories';
import {createDevice} from '../../../test/store/devices';
import {buildLoggedDays} from '../../../test/store/loggedDays';
import {
  estimateEffects,
  generatePlanBlocks,
  getMorningPainMean,
  listBaselineDates,
} from '../../guidance';
import type {Diary} from '../../types/records';
import {listDates} from '../../utils/dates';
import {loadHistory} from '../app/loadThunks';
import {
  selectDayEntries,
  selectDiaryRange,
  selectGuidanceDiary,
  selectLoggedDates,
} from './selectors';

const THREE_YEARS = listDates(TEST_DATE, 3 * 365);

describe('selectDayEntries', () => {
  it('assigns an entry to the date at its own UTC offset, across a month boundary', async () => {
    const entry = buildPainEntry({
      at: '2026-01-01T02:25:00.000Z',
      utcOffsetMin: -360,
    });
    const device = await createDevice({records: {painEntries: [entry]}});

    expect(
      selectDayEntries(device.getState(), '2025-12-31').painEntries,
    ).toEqual([entry]);
  });

  it('sorts by time', async () => {
    const evening = buildPainEntry({at: `${TEST_DATE}T20:00:00.000Z`});
    const morning = buildPainEntry({at: `${TEST_DATE}T08:00:00.000Z`});
    const device = await createDevice({
      records: {painEntries: [evening, morning]},
    });

    expect(selectDayEntries(device.getState(), TEST_DATE).painEntries).toEqual([
      morning,
      evening,
    ]);
  });
});

describe('while three years of entries are still loading', () => {
  const records = buildLoggedDays(THREE_YEARS);

  it('reports an old day as not loaded', async () => {
    const device = await createDevice({records});

    expect(selectDayEntries(device.getState(), '2024-06-15').isLoaded).toBe(
      false,
    );
  });

  it('has the first page of logged dates', async () => {
    const device = await createDevice({records});

    expect(selectLoggedDates(device.getState(), 10, TEST_DATE)).toEqual({
      dates: listDates(TEST_DATE, 12).reverse(),
      hasMore: true,
      isLoading: false,
    });
  });

  it('reports a later page of logged dates as loading', async () => {
    const device = await createDevice({records});

    expect(selectLoggedDates(device.getState(), 100, TEST_DATE)).toMatchObject({
      hasMore: true,
      isLoading: true,
    });
  });

  it('lists the dates up to an early endDate without the later months', async () => {
    const device = await createDevice({records});

    expect(selectLoggedDates(device.getState(), 10, THREE_YEARS[2])).toEqual({
      dates: THREE_YEARS.slice(0, 3).reverse(),
      hasMore: false,
      isLoading: false,
    });
  });

  it('completes a date range once the history is loaded', async () => {
    const device = await createDevice({records});
    const selectRange = () =>
      selectDiaryRange(device.getState(), '2025-10-21', TEST_DATE);
    expect(selectRange().isLoaded).toBe(false);

    await device.dispatch(loadHistory());

    expect(selectRange().isLoaded).toBe(true);
    expect(selectRange().diary.painEntries).toHaveLength(84);
  });

  it('keeps the identity of the guidance diary', async () => {
    const device = await createDevice({records});
    const diary = selectGuidanceDiary(device.getState());

    await device.dispatch(loadHistory());

    expect(selectGuidanceDiary(device.getState())).toBe(diary);
  });
});

describe('selectGuidanceDiary', () => {
  function computeGuidance(diary: Diary) {
    const effects = estimateEffects(diary, new Date(TEST_NOW));
    return {
      effects,
      baselineDates: listBaselineDates(diary),
      blocks: generatePlanBlocks(diary, effects, TEST_DATE),
      morningPain: getMorningPainMean(diary, TEST_DATE),
    };
  }

  it.each([
    ['daily entries', THREE_YEARS],
    ['a break of a year', THREE_YEARS.slice(0, -365)],
    [
      'two days after a break',
      [...THREE_YEARS.slice(0, -365), ...THREE_YEARS.slice(-2)],
    ],
    ['one day in 45', THREE_YEARS.filter((_date, index) => index % 45 === 0)],
  ])(
    'gives the guidance of the whole history at launch, with %s',
    async (_name, dates) => {
      const records = buildLoggedDays(dates);
      const device = await createDevice({records});

      expect(computeGuidance(selectGuidanceDiary(device.getState()))).toEqual(
        computeGuidance({...records, goals: []}),
      );
    },
  );
});
