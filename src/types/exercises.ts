import type {components} from '../api/schema';

type Schemas = components['schemas'];

export type Exercise = Schemas['Exercise'];
export type ExerciseKind = Exercise['kind'];
export type StepTiming = Schemas['StepTiming'];
export type BreathingPace = Schemas['BreathingPace'];

export interface ExerciseLibrary {
  etag?: string;
  exercises: Exercise[];
}
