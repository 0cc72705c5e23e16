import {useNavigation} from '@react-navigation/native';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Wind from 'lucide-react-native/icons/wind';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {CategoryTile} from '../../../components/CategoryTile';
import {IconTile} from '../../../components/IconTile';
import {ListRow} from '../../../components/ListRow';
import {Notice} from '../../../components/Notice';
import type {SheetControl} from '../../../components/sheet/useSheet';
import {useCategory} from '../../../hooks/categories/useCategories';
import {useFlareExercise} from '../../../hooks/exercises/useFlareExercise';
import {useTimeFormatter} from '../../../hooks/formatting/useTimeFormatter';
import type {PlanBlock} from '../../../types/records';
import {parseTime} from '../../../utils/dates';
import {joinDetails} from '../../../utils/formatting';

export function HalvedBlockRow({
  block,
}: {
  block: PlanBlock;
}): ReactElement | null {
  const {t} = useTranslation('today');
  const formatTime = useTimeFormatter();
  const category = useCategory(block.categoryId);
  const change = t('flare.change', {
    minutes: block.durationMin,
    savedMinutes: block.durationMin + (block.reason?.minutes ?? 0),
  });
  return category ? (
    <ListRow
      leading={<CategoryTile category={category} />}
      title={category.name}
      subtitle={joinDetails([formatTime(parseTime(block.start)), change])}
    />
  ) : null;
}

/** Opens the library instead while it has not been downloaded. */
export function FlareExerciseRow({sheet}: {sheet: SheetControl}): ReactElement {
  const {t} = useTranslation(['today', 'common']);
  const navigation = useNavigation();
  const exercise = useFlareExercise();

  function openExercise(): void {
    if (exercise) {
      navigation.navigate('ExerciseDetail', {exerciseId: exercise.id});
    } else {
      navigation.navigate('Tabs', {screen: 'Exercises'});
    }
  }

  return (
    <ListRow
      leading={<IconTile icon={Wind} />}
      title={t('flare.exercise')}
      subtitle={
        exercise &&
        joinDetails([
          exercise.title,
          t('common:minutesShort', {count: exercise.durationMin}),
        ])
      }
      onPress={() => sheet.close(openExercise)}
    />
  );
}

export function FlareAdvice({sheet}: {sheet: SheetControl}): ReactElement {
  const {t} = useTranslation('today');
  const navigation = useNavigation();
  return (
    <Notice
      icon={Stethoscope}
      message={t('flare.advice')}
      action={{
        label: t('flare.urgentHelp'),
        onPress: () => sheet.close(() => navigation.navigate('UrgentHelp')),
      }}
    />
  );
}
