import {
  type RouteProp,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Screen} from '../../components/Screen';
import {SegmentedProgressBar} from '../../components/SegmentedProgressBar';
import {useExercise} from '../../hooks/exercises/useExercise';
import type {Exercise} from '../../types/exercises';
import type {RootStackParamList} from '../../types/navigation';
import {joinDetails} from '../../utils/formatting';
import {DoneFooter} from './components/DoneFooter';
import {UnavailableExercise} from './components/UnavailableExercise';
import {formatCountdown} from './durations';
import {PlayerControls} from './player/PlayerControls';
import {StepVisual} from './player/StepVisual';
import {useHandsFreeCues} from './player/useHandsFreeCues';
import {usePlayback} from './player/usePlayback';

/** Below this window height at the user's text size, the full layout would need scrolling. */
const MIN_FULL_LAYOUT_HEIGHT = 660;

function ExercisePlayer({exercise}: {exercise: Exercise}): ReactElement {
  const {t} = useTranslation('exercises');
  const navigation = useNavigation();
  const {height, fontScale} = useWindowDimensions();
  const playback = usePlayback(exercise.stepTimings);
  useHandsFreeCues(exercise, playback);

  const {stepIndex} = playback;
  const stepCount = exercise.steps.length;
  const isFinished = playback.status === 'finished';
  const isCompact = height < MIN_FULL_LAYOUT_HEIGHT * fontScale;
  const progress = joinDetails([
    t('player.stepPosition', {number: stepIndex + 1, count: stepCount}),
    t('player.timeLeft', {time: formatCountdown(playback.remainingSec)}),
  ]);

  return (
    <Screen
      title={exercise.title}
      subtitle={isFinished ? t('player.finished') : progress}
      onBack={navigation.goBack}
      footer={
        <DoneFooter
          exercise={exercise}
          durationMin={playback.playedMinutes}
          disabled={playback.isStarting}
        />
      }>
      <Card className="grow">
        <SegmentedProgressBar
          filledCount={stepIndex + 1}
          segmentCount={stepCount}
        />
        <StepVisual exercise={exercise} playback={playback} />
        <View className="grow justify-center">
          <AppText
            variant={isCompact ? 'body' : 'lead'}
            className="text-center">
            {isFinished
              ? t('player.finishedMessage')
              : exercise.steps[stepIndex]}
          </AppText>
        </View>
        <PlayerControls playback={playback} hasCaption={!isCompact} />
      </Card>
    </Screen>
  );
}

export function ExercisePlayerScreen(): ReactElement {
  const {params} = useRoute<RouteProp<RootStackParamList, 'ExercisePlayer'>>();
  // Keeps the version that was current on mount, so that a refresh cannot change running steps.
  const [exercise] = useState(useExercise(params.exerciseId));
  return exercise ? (
    <ExercisePlayer exercise={exercise} />
  ) : (
    <UnavailableExercise />
  );
}
