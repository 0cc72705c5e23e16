import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {ProgressRing} from '../../../components/ProgressRing';
import {BASELINE_DAY_COUNT} from '../../../constants/limits';

export function LockedInsightsCard({
  dayCount,
}: {
  dayCount: number;
}): ReactElement {
  const {t} = useTranslation('diary');
  return (
    <Card>
      <View accessible className="flex-row items-center gap-3">
        <ProgressRing
          fraction={dayCount / BASELINE_DAY_COUNT}
          diameter={56}
          strokeWidth={6}>
          <AppText variant="secondaryLabel" isScaleCapped>
            {dayCount}/{BASELINE_DAY_COUNT}
          </AppText>
        </ProgressRing>
        <View className="flex-1">
          <AppText variant="label">{t('insights.locked.title')}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {t('insights.locked.message', {
              count: BASELINE_DAY_COUNT - dayCount,
            })}
          </AppText>
        </View>
      </View>
    </Card>
  );
}
