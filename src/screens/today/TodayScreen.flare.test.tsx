import {screen} from '@testing-library/react-native';

import {buildPainEntry, TEST_DATE} from '../../../test/factories';
import {pressSheetButton} from '../../../test/interactions';
import {buildPlannedDay} from '../../../test/plans/planRecords';
import {renderScreen} from '../../../test/render';
import {TodayScreen} from './TodayScreen';

const records = buildPlannedDay();

async function acceptFlareDay(): Promise<void> {
  await renderScreen(TodayScreen, {records, now: `${TEST_DATE}T07:00:00Z`});
  await pressSheetButton('Having a flare?');
  await pressSheetButton('Make today lighter');
}

test('previews the halved blocks and advises contacting a healthcare provider', async () => {
  await renderScreen(TodayScreen, {records});

  await pressSheetButton('Having a flare?');

  expect(screen.getByText('14:00 • 28 min instead of 55')).toBeOnTheScreen();
  expect(
    screen.getByText(/Contact your healthcare provider/),
  ).toBeOnTheScreen();
});

test('halves the demanding block and keeps the light one', async () => {
  await acceptFlareDay();

  expect(screen.getByText(/^14:00 • 28 min/)).toBeOnTheScreen();
  expect(screen.getByText('8:00 • 30 min')).toBeOnTheScreen();
});

test('Undo restores the plan', async () => {
  await acceptFlareDay();

  await pressSheetButton('Undo');

  expect(screen.getByText(/^14:00 • 55 min/)).toBeOnTheScreen();
});

test('does not offer to halve the plan again', async () => {
  await acceptFlareDay();

  await pressSheetButton('Having a flare?');

  expect(screen.getByText(/already lighter/)).toBeOnTheScreen();
  expect(screen.queryByText('Make today lighter')).toBeNull();
});

test('does not offer to halve a block again after the user has adjusted it', async () => {
  await acceptFlareDay();
  await pressSheetButton(/^Adjust Gardening/);
  await pressSheetButton('Longer');
  await pressSheetButton('Save change');

  await pressSheetButton('Having a flare?');

  expect(screen.getByText(/already lighter/)).toBeOnTheScreen();
});

test.each([
  [6, 1],
  [5, 0],
])(
  'with 3 expected and %i logged, shows %i offers of a lighter day',
  async (level, offerCount) => {
    const latestEntry = buildPainEntry({
      at: `${TEST_DATE}T12:00:00.000Z`,
      level,
    });
    const emptyDay = buildPlannedDay({blocks: []});

    await renderScreen(TodayScreen, {
      records: {
        ...emptyDay,
        painEntries: [...emptyDay.painEntries, latestEntry],
      },
    });

    expect(screen.queryAllByText('See a lighter day')).toHaveLength(offerCount);
  },
);
