import {
  useNavigation,
  useRoute,
  type RouteProp,
} from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Screen} from '../../components/Screen';
import {useExercise} from '../../hooks/exercises/useExercise';
import type {Exercise} from '../../types/exercises';
import type {RootStackParamList} from '../../types/navigation';
import {CautionsCard} from './components/CautionsCard';
import {DoneFooter} from './components/DoneFooter';
import {ExercisePicture} from './components/ExercisePicture';
import {ExerciseVideo} from './components/ExerciseVideo';
import {SourceCard} from './components/SourceCard';
import {StepsCard} from './components/StepsCard';
import {UnavailableExercise} from './components/UnavailableExercise';
import {useExerciseSubtitle} from './useExerciseSubtitle';

function ExerciseDetail({exercise}: {exercise: Exercise}): ReactElement {
  const {t} = useTranslation('exercises');
  const navigation = useNavigation();
  const subtitle = useExerciseSubtitle(exercise);

  return (
    <Screen
      title={exercise.title}
      subtitle={subtitle}
      onBack={navigation.goBack}
      footer={
        <DoneFooter exercise={exercise} durationMin={exercise.durationMin}>
          <Button
            label={t('detail.start')}
            icon={Play}
            onPress={() =>
              navigation.navigate('ExercisePlayer', {exerciseId: exercise.id})
            }
          />
        </DoneFooter>
      }>
      <Card>
        <ExercisePicture exercise={exercise} className="aspect-[1.5] w-full" />
        <AppText>{exercise.purpose}</AppText>
      </Card>
      <CautionsCard cautions={exercise.cautions} />
      {exercise.videoId !== null && (
        <Card title={t('video.title')}>
          <ExerciseVideo videoId={exercise.videoId} title={exercise.title} />
        </Card>
      )}
      <StepsCard exercise={exercise} />
      <SourceCard {...exercise.source} />
    </Screen>
  );
}

export function ExerciseDetailScreen(): ReactElement {
  const {params} = useRoute<RouteProp<RootStackParamList, 'ExerciseDetail'>>();
  const exercise = useExercise(params.exerciseId);
  return exercise ? (
    <ExerciseDetail key={exercise.id} exercise={exercise} />
  ) : (
    <UnavailableExercise />
  );
}
