import {selectFlareExercise} from '../../store/exercises/selectors';
import type {Exercise} from '../../types/exercises';
import {useAppSelector} from '../useStore';

/** A gentle exercise to offer on a flare day; undefined until the library is cached. */
export function useFlareExercise(): Exercise | undefined {
  return useAppSelector(selectFlareExercise);
}
