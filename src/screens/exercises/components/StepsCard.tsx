import type {TFunction} from 'i18next';
import Feather from 'lucide-react-native/icons/feather';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Notice} from '../../../components/Notice';
import {useAppTheme} from '../../../themes/appTheme';
import type {Exercise} from '../../../types/exercises';
import {splitDuration} from '../durations';

function formatDuration(
  t: TFunction<'exercises'>,
  durationSec: number,
): string {
  const {minutes, seconds} = splitDuration(durationSec);
  if (minutes === 0) {
    return t('duration.seconds', {seconds});
  }
  return seconds === 0
    ? t('duration.minutes', {minutes})
    : t('duration.minutesAndSeconds', {minutes, seconds});
}

export function StepsCard({exercise}: {exercise: Exercise}): ReactElement {
  const {t} = useTranslation('exercises');
  const {colors} = useAppTheme();
  return (
    <Card title={t('detail.steps')} subtitle={t('detail.stepsHint')}>
      {exercise.steps.map((text, index) => (
        <View key={index} accessible className="flex-row gap-3">
          <View
            className="h-7 w-7 items-center justify-center rounded-full"
            style={{backgroundColor: colors.primaryContainer}}>
            <AppText variant="secondaryLabel" color="primary" isScaleCapped>
              {index + 1}
            </AppText>
          </View>
          <View className="flex-1 pt-0.5">
            <AppText>{text}</AppText>
            <AppText variant="secondary" color="textSecondary">
              {formatDuration(t, exercise.stepTimings[index].durationSec)}
            </AppText>
          </View>
        </View>
      ))}
      <Notice
        icon={Feather}
        tone="reliever"
        title={t('detail.easierVersion')}
        message={exercise.easierVersion}
      />
    </Card>
  );
}
