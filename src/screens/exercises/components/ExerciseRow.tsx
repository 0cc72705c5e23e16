import {useNavigation} from '@react-navigation/native';
import compact from 'lodash/compact';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {Touchable} from '../../../components/Touchable';
import {useIsDoneToday} from '../../../hooks/exercises/useIsDoneToday';
import {useSyncStatus} from '../../../hooks/sync/useSyncStatus';
import {useAppTheme} from '../../../themes/appTheme';
import type {Exercise} from '../../../types/exercises';
import {useExerciseSubtitle} from '../useExerciseSubtitle';
import {ExercisePicture} from './ExercisePicture';

/** With less room than this at the user's text size, the text wraps below the picture. */
const MIN_TEXT_WIDTH = 140;

export function ExerciseRow({exercise}: {exercise: Exercise}): ReactElement {
  const {t} = useTranslation('exercises');
  const {colors} = useAppTheme();
  const {fontScale} = useWindowDimensions();
  const navigation = useNavigation();
  const {isOnline} = useSyncStatus();
  const subtitle = useExerciseSubtitle(exercise);
  const doneLabel = useIsDoneToday(exercise.id) && t('doneToday');
  const videoLabel =
    exercise.videoId !== null &&
    t(isOnline ? 'video.title' : 'video.offlineTitle');

  return (
    <Touchable
      label={compact([exercise.title, subtitle, doneLabel, videoLabel]).join(
        ', ',
      )}
      onPress={() =>
        navigation.navigate('ExerciseDetail', {exerciseId: exercise.id})
      }
      className="mt-2.5 flex-row flex-wrap items-center gap-3 rounded-card p-2.5"
      style={{backgroundColor: colors.surface}}>
      <ExercisePicture exercise={exercise} className="h-20 w-[100px]" />
      <View
        className="shrink grow flex-row items-center"
        style={{flexBasis: MIN_TEXT_WIDTH * fontScale}}>
        <View className="flex-1 gap-0.5">
          <AppText variant="label">{exercise.title}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {subtitle}
          </AppText>
          <View className="flex-row flex-wrap gap-1">
            {doneLabel && (
              <Badge label={doneLabel} tone="reliever" icon={Check} />
            )}
            {videoLabel && (
              <Badge
                label={videoLabel}
                tone={isOnline ? 'primary' : 'neutral'}
                icon={isOnline ? Video : VideoOff}
              />
            )}
          </View>
        </View>
        <ChevronRight size={20} color={colors.textSecondary} />
      </View>
    </Touchable>
  );
}
