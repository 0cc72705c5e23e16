import {useState, type ReactElement} from 'react';
import {View} from 'react-native';

import {
  MAX_ASPECT_RATIO,
  MIN_ASPECT_RATIO,
} from '../../../assets/illustrations/exercises/ExerciseIllustration';
import type {Exercise} from '../../../types/exercises';
import {ExercisePicture} from '../components/ExercisePicture';
import {BreathingPacer} from './BreathingPacer';
import type {Playback} from './usePlayback';

interface StepVisualProps {
  exercise: Exercise;
  playback: Playback;
}

/** Takes the height that the text and controls leave, so that a small phone needs no scrolling. */
export function StepVisual({
  exercise,
  playback,
}: StepVisualProps): ReactElement {
  const [{width, height}, setSize] = useState({width: 0, height: 0});
  const {breathingPace} = exercise.stepTimings[playback.stepIndex];

  return (
    <View
      className="max-h-80 min-h-36 grow-[8]"
      onLayout={event => setSize(event.nativeEvent.layout)}>
      <View className="absolute inset-0 items-center justify-center">
        {breathingPace && playback.status !== 'finished' ? (
          <BreathingPacer
            pace={breathingPace}
            playback={playback}
            diameter={Math.min(width, height)}
          />
        ) : (
          <ExercisePicture
            exercise={exercise}
            style={{
              width: Math.min(width, height * MAX_ASPECT_RATIO),
              height: Math.min(height, width / MIN_ASPECT_RATIO),
            }}
          />
        )}
      </View>
    </View>
  );
}
