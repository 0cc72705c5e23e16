import {type NavigationProp, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Card} from '../../../components/Card';
import {LoadingState} from '../../../components/LoadingState';
import {useToday} from '../../../hooks/clock/useToday';
import {useDaySummaries} from '../../../hooks/diary/useDaySummaries';
import type {TabParamList} from '../../../types/navigation';
import {SelectableTrendChart} from '../chart/SelectableTrendChart';
import {PeriodControl, type PeriodDayCount} from './PeriodControl';

interface TrendCardProps {
  dayCount: PeriodDayCount;
  onChangeDayCount: (dayCount: PeriodDayCount) => void;
}

export function TrendCard({
  dayCount,
  onChangeDayCount,
}: TrendCardProps): ReactElement {
  const {t} = useTranslation('diary');
  const navigation = useNavigation<NavigationProp<TabParamList, 'Diary'>>();
  const days = useDaySummaries(useToday(), dayCount);
  return (
    <Card>
      <PeriodControl value={dayCount} onChange={onChangeDayCount} />
      {days ? (
        <SelectableTrendChart
          days={days}
          onOpenDate={date => navigation.setParams({date})}
        />
      ) : (
        <LoadingState message={t('loading')} />
      )}
    </Card>
  );
}
