import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {SegmentedControl} from '../../../components/SegmentedControl';
import type {RootStackParamList} from '../../../types/navigation';

export type PeriodDayCount = RootStackParamList['Summary']['dayCount'];

const PERIOD_DAY_COUNTS: readonly PeriodDayCount[] = [7, 30, 84];

interface PeriodControlProps {
  value: PeriodDayCount;
  onChange: (dayCount: PeriodDayCount) => void;
}

export function PeriodControl(props: PeriodControlProps): ReactElement {
  const {t} = useTranslation('diary');
  return (
    <SegmentedControl
      label={t('period.label')}
      options={PERIOD_DAY_COUNTS.map(count => ({
        value: count,
        label: t('dayCount', {count}),
      }))}
      {...props}
    />
  );
}
