import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {ProgressRing} from '../../../components/ProgressRing';
import {WeekRow} from '../../../components/WeekRow';
import {BASELINE_DAY_COUNT} from '../../../constants/limits';
import {listBaselineDates} from '../../../guidance';
import {useGuidanceDiary} from '../../../hooks/entries/useGuidanceDiary';

interface BaselineCardProps {
  today: string;
  dayCount: number;
}

export function BaselineCard({
  today,
  dayCount,
}: BaselineCardProps): ReactElement {
  const {t} = useTranslation('today');
  const navigation = useNavigation();
  const diary = useGuidanceDiary();
  const baselineDates = useMemo(
    () => new Set(listBaselineDates(diary)),
    [diary],
  );
  const total = BASELINE_DAY_COUNT;
  const hasStarted = dayCount > 0;

  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-center gap-x-4 gap-y-2">
        <ProgressRing
          fraction={dayCount / total}
          diameter={104}
          strokeWidth={10}>
          <AppText variant="title" isScaleCapped>
            {dayCount}
          </AppText>
          <AppText variant="secondary" color="textSecondary" isScaleCapped>
            {t('baseline.ringTotal', {total})}
          </AppText>
        </ProgressRing>
        <View className="flex-1 gap-1">
          <AppText variant="headline" role="heading" isScaleCapped>
            {hasStarted
              ? t('baseline.title', {dayCount, total})
              : t('baseline.welcomeTitle')}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {hasStarted
              ? t('baseline.remaining', {count: total - dayCount})
              : t('baseline.welcomeMessage', {total})}
          </AppText>
        </View>
      </View>
      <WeekRow
        selectedDate={today}
        today={today}
        markedDates={baselineDates}
        onSelectDate={date =>
          navigation.navigate('Tabs', {screen: 'Diary', params: {date}})
        }
      />
    </Card>
  );
}
