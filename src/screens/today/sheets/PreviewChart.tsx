import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {DayPlan} from '../../../hooks/plans/useDayPlan';
import {ChartLegend} from '../chart/ChartLegend';
import {PainChart} from '../chart/PainChart';

export interface PreviewProps {
  saved: DayPlan;
  preview: DayPlan;
}

export function PreviewChart({saved, preview}: PreviewProps): ReactElement {
  const {t} = useTranslation('today');
  return (
    <View className="gap-1">
      <PainChart dayPlan={preview} savedCurve={saved.curve} />
      <ChartLegend
        items={[
          {kind: 'expected', label: t('chart.legend.preview')},
          {kind: 'saved', label: t('chart.legend.saved')},
        ]}
      />
    </View>
  );
}
