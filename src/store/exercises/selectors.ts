import minBy from 'lodash/minBy';

import type {Exercise} from '../../types/exercises';
import type {RootState} from '../types';

export function selectExercises(state: RootState): Exercise[] | undefined {
  return state.exercises.library?.exercises;
}

export function selectExercise(
  state: RootState,
  exerciseId: string | null,
): Exercise | undefined {
  return selectExercises(state)?.find(({id}) => id === exerciseId);
}

/** Returns the relaxation exercise with the fewest steps other than paced breathing. */
export function selectFlareExercise(state: RootState): Exercise | undefined {
  return minBy(
    selectExercises(state)?.filter(({kind}) => kind === 'relaxation'),
    ({stepTimings}) => stepTimings.filter(step => !step.breathingPace).length,
  );
}
