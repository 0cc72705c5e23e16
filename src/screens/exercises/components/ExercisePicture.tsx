import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';

import {ExerciseIllustration} from '../../../assets/illustrations/exercises/ExerciseIllustration';
import {useAppTheme} from '../../../themes/appTheme';
import type {Exercise} from '../../../types/exercises';

interface ExercisePictureProps extends Pick<ViewProps, 'className' | 'style'> {
  exercise: Exercise;
}

/** Hidden from screen readers, because the steps describe what it shows. */
export function ExercisePicture({
  exercise,
  className = '',
  style,
}: ExercisePictureProps): ReactElement {
  const {isDark} = useAppTheme();
  return (
    <View
      aria-hidden
      className={`overflow-hidden rounded-tile ${className}`}
      style={style}>
      <ExerciseIllustration
        exerciseId={exercise.id}
        kind={exercise.kind}
        isDark={isDark}
      />
    </View>
  );
}
