import {act, screen} from '@testing-library/react-native';
import {AccessibilityInfo, Vibration} from 'react-native';

import {renderExerciseScreen} from '../../../test/exercises/renderExerciseScreen';
import {TEST_DATE} from '../../../test/factories';
import {pressButton} from '../../../test/interactions';
import {advanceTime} from '../../../test/render';
import {selectDayEntries} from '../../store/entries/selectors';
import {libraryLoaded} from '../../store/exercises/exercisesSlice';
import {ExercisePlayerScreen} from './ExercisePlayerScreen';
import {TICK_INTERVAL_MS} from './player/usePlayback';

const renderPlayer = () => renderExerciseScreen(ExercisePlayerScreen);

/** Moves the clock with a single timer tick, as when the app resumes from the background. */
async function shiftClock(seconds: number) {
  jest.setSystemTime(Date.now() + seconds * 1000 - TICK_INTERVAL_MS);
  await advanceTime(TICK_INTERVAL_MS);
}

function expectText(text: string) {
  expect(screen.getByText(text)).toBeOnTheScreen();
}

test('advances to the next step without a touch', async () => {
  await renderPlayer();

  await advanceTime(10_000);

  expectText('Breathe slowly.');
});

test('shows the right step and time after a period in the background', async () => {
  await renderPlayer();

  await shiftClock(100);

  expectText('Step 3 of 3 • 2:20 left');
});

test('keeps its position when the clock is set back', async () => {
  await renderPlayer();
  await shiftClock(20);

  await shiftClock(-3600);

  expectText('Step 2 of 3 • 3:40 left');
});

test('does not count paused time', async () => {
  await renderPlayer();
  await pressButton('Pause');
  await shiftClock(600);

  await pressButton('Resume');
  await advanceTime(1000);

  expectText('Step 1 of 3 • 3:59 left');
});

test.each([
  ['Next step', 'Step 3 of 3 • 2:50 left'],
  ['Previous step', 'Step 1 of 3 • 4:00 left'],
])('%s goes to the start of that step', async (name, expectedText) => {
  await renderPlayer();
  await shiftClock(30);

  await pressButton(name);

  expectText(expectedText);
});

test('can start again after the end', async () => {
  await renderPlayer();
  await shiftClock(240);

  await pressButton('Start again');

  expectText('Step 1 of 3 • 4:00 left');
});

test('paces the breath in a step that has a pace', async () => {
  await renderPlayer();
  await pressButton('Next step');
  expectText('In');

  await advanceTime(4000);

  expectText('Out');
});

test('announces a new step with its pace', async () => {
  await renderPlayer();

  await shiftClock(10);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Step 2 of 3. Breathe slowly. Breathe in for 4 and out for 6.',
  );
});

test('vibrates once for a new step', async () => {
  await renderPlayer();
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockClear();

  await advanceTime(5000);
  await advanceTime(6000);

  expect(vibrate).toHaveBeenCalledTimes(1);
});

test.each([
  ['a pause', () => pressButton('Pause')],
  ['the end', () => shiftClock(240)],
  ['unmount', () => screen.unmount()],
])('holds a wake lock until %s', async (_name, stopPlayback) => {
  const {adapters} = await renderPlayer();
  expect(adapters.keepAwake.getWakeLockCount()).toBe(1);

  await stopPlayback();

  expect(adapters.keepAwake.getWakeLockCount()).toBe(0);
});

test('continues when the exercise is retired during playback', async () => {
  const {store} = await renderPlayer();

  await act(() => store.dispatch(libraryLoaded({exercises: []})));

  expectText('Sit tall.');
});

test.each([
  [5, 1],
  [125, 2],
  [3600, 4],
])(
  'Done after %d s of a 4 min exercise logs %d min',
  async (seconds, durationMin) => {
    const {store} = await renderPlayer();
    await shiftClock(seconds);

    await pressButton('Done');

    expect(
      selectDayEntries(store.getState(), TEST_DATE).activityEntries,
    ).toMatchObject([{source: 'exercise', durationMin}]);
  },
);

test('the second tap of a double tap on Start does not log the exercise', async () => {
  const {store} = await renderPlayer();
  await advanceTime(80);

  await pressButton('Done');

  expect(selectDayEntries(store.getState(), TEST_DATE).activityEntries).toEqual(
    [],
  );
});
