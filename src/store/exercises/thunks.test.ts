import {createTestAdapters} from '../../../test/adapters/createTestAdapters';
import {
  buildExercise,
  CACHED_ETAG,
  createAdaptersWithCache,
} from '../../../test/exercises/library';
import {launchDevice} from '../../../test/store/devices';
import {seedDevice} from '../../../test/store/seedDevice';
import {fetchExerciseLibrary} from '../../api/exercises/exercisesService';
import {AppError} from '../../utils/errors';
import {signOut} from '../account/signOutThunks';
import {selectExercises, selectFlareExercise} from './selectors';
import {EXERCISES_KEY, refreshExercises} from './thunks';

jest.mock('../../api/exercises/exercisesService');

const fetchLibrary = jest.mocked(fetchExerciseLibrary);
const CACHED_EXERCISES = [buildExercise()];
const NEW_LIBRARY = {etag: '"new"', exercises: [buildExercise({version: 2})]};

async function launchStore(
  adapters = createAdaptersWithCache(CACHED_EXERCISES),
) {
  await seedDevice(adapters);
  const store = await launchDevice(adapters);
  return {
    store,
    storage: adapters.storage,
    refreshLibrary: (allowsDownload = true) =>
      store.dispatch(refreshExercises({allowsDownload})),
    getExercises: () => selectExercises(store.getState()),
  };
}

beforeEach(() => fetchLibrary.mockResolvedValue(NEW_LIBRARY));

test('offline, the cache is read without a request', async () => {
  const {refreshLibrary, getExercises} = await launchStore();

  await refreshLibrary(false);

  expect(getExercises()).toEqual(CACHED_EXERCISES);
  expect(fetchLibrary).not.toHaveBeenCalled();
});

test('the cache is kept when its ETag is current', async () => {
  const {refreshLibrary, getExercises} = await launchStore();
  fetchLibrary.mockResolvedValue(null);

  await refreshLibrary();

  expect(fetchLibrary).toHaveBeenCalledWith(expect.anything(), CACHED_ETAG);
  expect(getExercises()).toEqual(CACHED_EXERCISES);
});

test('a newer library replaces the cache', async () => {
  const {refreshLibrary, storage} = await launchStore();

  await refreshLibrary();

  expect(storage.values.get(EXERCISES_KEY)).toBe(JSON.stringify(NEW_LIBRARY));
});

test('a server error keeps the cached exercises', async () => {
  const {refreshLibrary, getExercises} = await launchStore();
  fetchLibrary.mockRejectedValue(new AppError('server', 'Status 500'));

  expect(await refreshLibrary()).toBe('server');
  expect(getExercises()).toEqual(CACHED_EXERCISES);
});

test('a truncated cache is downloaded again', async () => {
  const {refreshLibrary, getExercises, storage} = await launchStore();
  storage.values.set(EXERCISES_KEY, '{"etag": "');

  await refreshLibrary();

  expect(fetchLibrary).toHaveBeenCalledWith(expect.anything(), undefined);
  expect(getExercises()).toEqual(NEW_LIBRARY.exercises);
});

test('a failed cache write still provides the downloaded exercises', async () => {
  const {refreshLibrary, getExercises, storage} =
    await launchStore(createTestAdapters());
  storage.failOnce('write');

  await refreshLibrary();

  expect(getExercises()).toEqual(NEW_LIBRARY.exercises);
});

test('a response that arrives after sign-out is discarded', async () => {
  const {refreshLibrary, getExercises, storage, store} = await launchStore();
  fetchLibrary.mockImplementation(async http => {
    jest.spyOn(http, 'post').mockResolvedValue({});
    await store.dispatch(signOut());
    return NEW_LIBRARY;
  });

  await refreshLibrary();

  expect(getExercises()).toBeUndefined();
  expect(storage.values.size).toBe(0);
});

test('the flare exercise is the relaxation exercise with the fewest unpaced steps', async () => {
  const [unpaced, paced] = buildExercise().stepTimings;
  const {refreshLibrary, store} = await launchStore(
    createAdaptersWithCache([
      buildExercise({id: 'movement', stepTimings: [paced, paced, paced]}),
      buildExercise({id: 'imagery', kind: 'relaxation'}),
      buildExercise({
        id: 'breathing',
        kind: 'relaxation',
        stepTimings: [unpaced, paced, paced],
      }),
    ]),
  );

  await refreshLibrary(false);

  expect(selectFlareExercise(store.getState())?.id).toBe('breathing');
});
