import type {ReactElement} from 'react';

import type {Exercise} from '../../../types/exercises';
import {ExercisePicture} from './ExercisePicture';

export function ExerciseThumbnail({
  exercise,
}: {
  exercise: Exercise;
}): ReactElement {
  return <ExercisePicture exercise={exercise} className="h-20 w-[100px]" />;
}
