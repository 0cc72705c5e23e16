import {act, fireEvent, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {buildExercise} from '../../../test/exercises/library';
import {renderExerciseScreen} from '../../../test/exercises/renderExerciseScreen';
import {buildCategory, TEST_DATE} from '../../../test/factories';
import {doubleTapButton, pressButton} from '../../../test/interactions';
import {TEST_USER} from '../../../test/store/seedDevice';
import {selectDayEntries} from '../../store/entries/selectors';
import {selectCategories} from '../../store/records/selectors';
import type {AppStore} from '../../store/types';
import type {Exercise} from '../../types/exercises';
import {getStarterCategoryId} from '../../utils/recordIds';
import {ExerciseDetailScreen} from './ExerciseDetailScreen';

jest.mock('../../api/account/accountService');
jest.mock('../../api/sync/syncService');
jest.mock('../../api/exercises/exercisesService', () => ({
  ...jest.requireActual('../../api/exercises/exercisesService'),
  fetchExerciseLibrary: async () => null,
}));

function renderDetail(overrides: Partial<Exercise> = {}) {
  return renderExerciseScreen(ExerciseDetailScreen, {
    exercises: [buildExercise(overrides)],
  });
}

function listEntries(store: AppStore) {
  return selectDayEntries(store.getState(), TEST_DATE).activityEntries;
}

test('shows the steps, timings, easier version, cautions and source', async () => {
  await renderDetail();

  for (const text of [
    'Roll your shoulders.',
    '10 sec',
    '1 min',
    '2 min 50 sec',
    'Make smaller circles.',
    'Stop if it hurts.',
    'Based on published guidance from Example Health.',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('opens the source link', async () => {
  const url = 'https://example.com/shoulders';
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await renderDetail({source: {publisher: 'Example Health', url}});

  await pressButton('Read the guidance');

  expect(openUrl).toHaveBeenCalledWith(url);
});

test('an exercise that is not cached is marked unavailable', async () => {
  await renderDetail({id: 'another-exercise'});

  expect(screen.getByText('This exercise is unavailable')).toBeOnTheScreen();
});

describe('Done', () => {
  test.each([
    ['rehab', 'gentleExercise'],
    ['relaxation', 'relaxation'],
    ['mindfulness', 'relaxation'],
  ] as const)(
    'logs %s in the category %s, ending now',
    async (kind, categoryKey) => {
      const {store} = await renderDetail({kind});

      await pressButton('Done');

      expect(listEntries(store)).toMatchObject([
        {
          source: 'exercise',
          exerciseId: 'shoulder-rolls',
          categoryId: getStarterCategoryId(TEST_USER.id, categoryKey),
          start: '2026-01-12T11:56:00.000Z',
          durationMin: 4,
        },
      ]);
    },
  );

  test('logs one entry for two taps 80 ms apart', async () => {
    const {store} = await renderDetail();

    await doubleTapButton('Done');

    expect(listEntries(store)).toHaveLength(1);
  });

  test.each([{deleted: true}, {archived: true}])(
    'restores a starter category with %j',
    async overrides => {
      const id = getStarterCategoryId(TEST_USER.id, 'gentleExercise');
      const {store} = await renderExerciseScreen(ExerciseDetailScreen, {
        records: {categories: [buildCategory({id, ...overrides})]},
      });

      await pressButton('Done');

      expect(selectCategories(store.getState())).toMatchObject([
        {id, archived: false},
      ]);
    },
  );

  test('can be undone', async () => {
    const {store} = await renderDetail();
    await pressButton('Done');

    await pressButton('Undo');

    expect(listEntries(store)).toEqual([]);
  });

  test('reports a failed write and stays on the screen', async () => {
    const {adapters, navigationActions} = await renderDetail();
    adapters.storage.failOnce('write');

    await pressButton('Done');

    expect(screen.getByRole('alert')).toHaveTextContent(/saved on this phone/);
    expect(navigationActions).toEqual([]);
  });
});

describe('video', () => {
  const getVideo = () => screen.getByLabelText('Video for Shoulder rolls');

  async function startVideo() {
    const {adapters} = await renderDetail({videoId: 'abc'});
    await act(() => adapters.connectivity.setOnline(true));
    await pressButton('Play video');
  }

  test('is unavailable offline', async () => {
    await renderDetail({videoId: 'abc'});

    expect(screen.getByText('Video unavailable offline')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Play video'})).toBeNull();
  });

  test('shows a loading state until it has loaded', async () => {
    await startVideo();
    expect(screen.getByText('Loading the video…')).toBeOnTheScreen();

    await fireEvent(getVideo(), 'load');

    expect(screen.queryByText('Loading the video…')).toBeNull();
  });

  test('can be retried after an error', async () => {
    await startVideo();
    await fireEvent(getVideo(), 'error');

    await pressButton('Retry');

    expect(getVideo()).toBeOnTheScreen();
  });
});
