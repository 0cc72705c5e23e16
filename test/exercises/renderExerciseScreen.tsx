import type {ComponentType} from 'react';

import {useExerciseLibrary} from '../../src/hooks/exercises/useExerciseLibrary';
import {useExerciseRefresh} from '../../src/hooks/exercises/useExerciseRefresh';
import type {Exercise} from '../../src/types/exercises';
import {renderScreen} from '../render';
import type {DeviceSeed} from '../store/seedDevice';
import {buildExercise, createAdaptersWithCache} from './library';

/** Renders `Screen` offline, after `exercises` have been read from the cache. */
export function renderExerciseScreen(
  Screen: ComponentType,
  {
    exercises = [buildExercise()],
    ...seed
  }: DeviceSeed & {exercises?: Exercise[]} = {},
) {
  function LoadedScreen() {
    useExerciseRefresh();
    return useExerciseLibrary().exercises && <Screen />;
  }
  return renderScreen(LoadedScreen, {
    ...seed,
    adapters: createAdaptersWithCache(exercises),
    params: {exerciseId: buildExercise().id},
  });
}
