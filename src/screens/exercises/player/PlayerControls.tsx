import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {IconButton} from '../../../components/IconButton';
import {ProgressRing} from '../../../components/ProgressRing';
import {formatCountdown} from '../durations';
import type {Playback} from './usePlayback';

interface PlayerControlsProps {
  playback: Playback;
  hasCaption: boolean;
}

export function PlayerControls({
  playback,
  hasCaption,
}: PlayerControlsProps): ReactElement {
  const {t} = useTranslation('exercises');
  const {
    status,
    stepIndex,
    stepElapsedSec,
    stepRemainingSec,
    seekToStep,
    setPaused,
  } = playback;
  const isFinished = status === 'finished';
  const isLastStep = stepRemainingSec === playback.remainingSec;
  const {caption, ...mainButtonProps} = {
    playing: {
      caption: t(isLastStep ? 'player.finishIn' : 'player.nextStepIn', {
        time: formatCountdown(stepRemainingSec),
      }),
      label: t('player.pause'),
      icon: Pause,
      onPress: () => setPaused(true),
    },
    paused: {
      caption: t('player.paused'),
      label: t('player.resume'),
      icon: Play,
      onPress: () => setPaused(false),
    },
    finished: {
      caption: t('player.restart'),
      label: t('player.restart'),
      icon: RotateCcw,
      onPress: playback.restartPlayback,
    },
  }[status];

  return (
    <View className="gap-1">
      <View className="flex-row items-center justify-center gap-5">
        <IconButton
          label={t('player.previous')}
          icon={SkipBack}
          diameter={56}
          onPress={() =>
            seekToStep(isFinished ? stepIndex : Math.max(0, stepIndex - 1))
          }
        />
        <View className="p-2">
          <View className="absolute inset-0">
            <ProgressRing
              fraction={stepElapsedSec / (stepElapsedSec + stepRemainingSec)}
              diameter={92}
              strokeWidth={4}
            />
          </View>
          <IconButton
            {...mainButtonProps}
            diameter={76}
            color={isFinished ? 'primary' : 'onPrimary'}
            background={isFinished ? 'primaryContainer' : 'primary'}
          />
        </View>
        <IconButton
          label={t('player.next')}
          icon={SkipForward}
          diameter={56}
          disabled={isFinished}
          onPress={() => seekToStep(stepIndex + 1)}
        />
      </View>
      {hasCaption && (
        <AppText
          variant="secondary"
          color="textSecondary"
          className="text-center">
          {caption}
        </AppText>
      )}
    </View>
  );
}
