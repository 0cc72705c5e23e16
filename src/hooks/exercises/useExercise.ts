import {selectExercise} from '../../store/exercises/selectors';
import type {Exercise} from '../../types/exercises';
import {useAppSelector} from '../useStore';

/** Undefined if the exercise is retired or not cached. */
export function useExercise(exerciseId: string | null): Exercise | undefined {
  return useAppSelector(state => selectExercise(state, exerciseId));
}
