import {screen} from '@testing-library/react-native';

import {TEST_DATE} from '../../../test/factories';
import {
  pickInstant,
  pressSheetButton,
  selectRadio,
  typeText,
} from '../../../test/interactions';
import {buildPlannedDay} from '../../../test/plans/planRecords';
import {advanceTime, renderScreen} from '../../../test/render';
import {selectEffects} from '../../store/guidance/guidanceSlice';
import {selectPlan} from '../../store/records/selectors';
import {TodayScreen} from './TodayScreen';

const FLOOR_NOTE = /lighter than your usual day/;
const records = buildPlannedDay();

let rendered: Awaited<ReturnType<typeof renderScreen>>;

async function skipBlock(name: string): Promise<void> {
  await pressSheetButton(new RegExp(`^Adjust ${name}`));
  await pressSheetButton('Skip');
}

beforeEach(async () => {
  rendered = await renderScreen(TodayScreen, {records});
  await advanceTime(1_000);
});

describe('block sheet', () => {
  beforeEach(() => pressSheetButton(/^Adjust Gardening/));

  test('previews a longer trigger without saving it', async () => {
    await typeText('Minutes', '85');

    expect(
      screen.getByText(/30 more minutes may add about 1.5 to your pain/),
    ).toBeOnTheScreen();
    expect(selectPlan(rendered.store.getState(), TEST_DATE)).toEqual(
      records.plans[0],
    );
  });

  test('recomputes no effects for an edit', async () => {
    const effects = selectEffects(rendered.store.getState());

    await pressSheetButton('Longer');
    await pressSheetButton('Save change');

    expect(selectEffects(rendered.store.getState())).toBe(effects);
  });

  test('saves a duration that is typed with spaces', async () => {
    await typeText('Minutes', ' 45 ');
    await pressSheetButton('Save change');

    expect(screen.getByText('14:00 • 45 min')).toBeOnTheScreen();
  });

  test('moves a block together with its recovery block', async () => {
    await pressSheetButton(/Choose another time/);
    await pickInstant('Starts at', `${TEST_DATE}T16:05:00Z`);
    await pressSheetButton('Save change');

    expect(
      screen.getByText('17:00 • 15 min • After gardening'),
    ).toBeOnTheScreen();
  });

  test('Undo restores the block', async () => {
    await pressSheetButton('Start later');
    await pressSheetButton('Save change');

    await pressSheetButton('Undo');

    expect(
      screen.getByText('14:00 • 55 min • 5 min shorter'),
    ).toBeOnTheScreen();
  });

  test.each([
    ['0', /from 1 to 720/],
    ['720', /past midnight/],
  ])(
    'blocks a duration of %s minutes with a message',
    async (minutes, message) => {
      await typeText('Minutes', minutes);

      expect(screen.getByText(message)).toBeOnTheScreen();
      expect(screen.getByRole('button', {name: 'Save change'})).toBeDisabled();
    },
  );

  test('keeps the input when the write fails', async () => {
    await pressSheetButton('Shorter');
    rendered.adapters.storage.failOnce('write');

    await pressSheetButton('Save change');

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('50');
  });
});

test('returns a skipped block to the plan', async () => {
  await skipBlock('Walking');

  await pressSheetButton('Adjust Walking, 8:00, 30 min, Skipped');
  await pressSheetButton('Put back in the plan');

  expect(screen.getByText('8:00 • 30 min')).toBeOnTheScreen();
});

test('adds a block at the next quarter of an hour', async () => {
  await pressSheetButton('Add to your plan');
  await selectRadio('Walking');
  await pressSheetButton('Add to plan');

  expect(screen.getByText('12:15 • 30 min • Added by you')).toBeOnTheScreen();
});

describe('activity floor note', () => {
  test('is absent while the plan stays above the floor', async () => {
    await skipBlock('Rest');

    expect(screen.queryByText(FLOOR_NOTE)).toBeNull();
  });

  test('appears for the first edit below the floor only', async () => {
    await skipBlock('Walking');
    expect(screen.getByText(FLOOR_NOTE)).toBeOnTheScreen();

    await pressSheetButton('Got it');
    await skipBlock('Gardening');
    expect(screen.queryByText(FLOOR_NOTE)).toBeNull();
  });
});
