import {EXERCISES_KEY} from '../../src/store/exercises/thunks';
import type {Exercise} from '../../src/types/exercises';
import {createTestAdapters} from '../adapters/createTestAdapters';

export const CACHED_ETAG = '"cached"';

export function buildExercise(overrides: Partial<Exercise> = {}): Exercise {
  return {
    id: 'shoulder-rolls',
    version: 1,
    kind: 'rehab',
    title: 'Shoulder rolls',
    purpose: 'Loosens the shoulders.',
    position: 'Sitting',
    durationMin: 4,
    steps: ['Sit tall.', 'Breathe slowly.', 'Roll your shoulders.'],
    stepTimings: [
      {durationSec: 10, breathingPace: null},
      {durationSec: 60, breathingPace: {inhaleSec: 4, exhaleSec: 6}},
      {durationSec: 170, breathingPace: null},
    ],
    easierVersion: 'Make smaller circles.',
    cautions: ['Stop if it hurts.'],
    source: {publisher: 'Example Health', url: null},
    videoId: null,
    ...overrides,
  };
}

export function createAdaptersWithCache(exercises: Exercise[]) {
  const adapters = createTestAdapters();
  adapters.storage.values.set(
    EXERCISES_KEY,
    JSON.stringify({etag: CACHED_ETAG, exercises}),
  );
  return adapters;
}
