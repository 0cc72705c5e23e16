import {act, screen} from '@testing-library/react-native';

import {buildExercise} from '../../../test/exercises/library';
import {renderExerciseScreen} from '../../../test/exercises/renderExerciseScreen';
import {buildActivityEntry} from '../../../test/factories';
import {pressButton, selectRadio} from '../../../test/interactions';
import {advanceTime, renderScreen} from '../../../test/render';
import {fetchExerciseLibrary} from '../../api/exercises/exercisesService';
import {useExerciseRefresh} from '../../hooks/exercises/useExerciseRefresh';
import {foregroundChanged} from '../../store/app/appSlice';
import {AppError} from '../../utils/errors';
import {ExercisesScreen} from './ExercisesScreen';

jest.mock('../../api/exercises/exercisesService');
jest.mock('../../api/account/accountService');
jest.mock('../../api/sync/syncService');

const fetchLibrary = jest.mocked(fetchExerciseLibrary);

function UncachedScreen() {
  useExerciseRefresh();
  return <ExercisesScreen />;
}

test('lists only the selected kind', async () => {
  await renderExerciseScreen(ExercisesScreen, {
    exercises: [
      buildExercise(),
      buildExercise({id: 'calm', kind: 'relaxation', title: 'Calm'}),
    ],
  });

  await selectRadio('Relaxation');

  expect(screen.getByText('Calm')).toBeOnTheScreen();
  expect(screen.queryByText('Shoulder rolls')).toBeNull();
});

test('a row opens its exercise', async () => {
  const {navigationActions} = await renderExerciseScreen(ExercisesScreen);

  await pressButton('Shoulder rolls, 4 min • Sitting');

  expect(navigationActions).toMatchObject([
    {payload: {name: 'ExerciseDetail', params: {exerciseId: 'shoulder-rolls'}}},
  ]);
});

test.each([
  ['2026-01-12T09:00:00.000Z', 1],
  ['2026-01-11T09:00:00.000Z', 0],
])(
  'on 12 January, an entry at %s gives %d "Done today" badges',
  async (start, badgeCount) => {
    const entry = buildActivityEntry({
      start,
      source: 'exercise',
      exerciseId: 'shoulder-rolls',
    });

    await renderExerciseScreen(ExercisesScreen, {
      records: {activityEntries: [entry]},
    });

    expect(screen.queryAllByText('Done today')).toHaveLength(badgeCount);
  },
);

test('marks a video as unavailable offline', async () => {
  await renderExerciseScreen(ExercisesScreen, {
    exercises: [buildExercise({videoId: 'abc'})],
  });

  expect(screen.getByText('Video unavailable offline')).toBeOnTheScreen();
});

test('a kind without exercises has an empty state', async () => {
  await renderExerciseScreen(ExercisesScreen, {exercises: []});

  expect(screen.getByText('Nothing here just now')).toBeOnTheScreen();
});

test('a first launch offline asks for one connection', async () => {
  await renderScreen(UncachedScreen);

  expect(
    screen.getByText('Exercises aren’t on this phone yet'),
  ).toBeOnTheScreen();
});

test.each([
  [
    'We couldn’t get the exercises',
    () => Promise.reject(new AppError('server', 'Status 500')),
  ],
  ['Shoulder rolls', async () => ({exercises: [buildExercise()]})],
])('Retry leads to "%s"', async (expectedText, createResponse) => {
  fetchLibrary.mockImplementation(createResponse);
  await renderScreen(UncachedScreen);

  await pressButton('Retry');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('shows a loading state during the first download', async () => {
  fetchLibrary.mockReturnValue(new Promise(() => {}));
  const {adapters} = await renderScreen(UncachedScreen);

  await act(() => adapters.connectivity.setOnline(true));

  expect(screen.getByText('Getting your exercises…')).toBeOnTheScreen();
});

test('a return to the foreground loads a new version', async () => {
  fetchLibrary.mockResolvedValue(null);
  const {adapters, store} = await renderExerciseScreen(ExercisesScreen);
  await act(() => adapters.connectivity.setOnline(true));
  await advanceTime(0);
  await act(() => store.dispatch(foregroundChanged(false)));
  fetchLibrary.mockResolvedValue({
    exercises: [buildExercise({title: 'Shoulder circles'})],
  });

  await act(() => store.dispatch(foregroundChanged(true)));

  expect(await screen.findByText('Shoulder circles')).toBeOnTheScreen();
});
