import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {MAX_PAIN_LEVEL} from '../../../constants/limits';
import type {EffectClassification, EffectEvidence} from '../../../guidance';
import {useAppTheme} from '../../../themes/appTheme';
import type {ColorRole} from '../../../themes/palettes';
import {formatPainLevel} from '../../shared/formatPain';

interface PainBarProps {
  label: string;
  level: number;
  color: ColorRole;
}

function PainBar({label, level, color}: PainBarProps): ReactElement {
  const {colors} = useAppTheme();
  return (
    <View className="gap-1">
      <View className="flex-row items-end justify-between gap-2">
        <AppText variant="secondary" className="shrink">
          {label}
        </AppText>
        <AppText variant="heading" color={color} isScaleCapped>
          {formatPainLevel(level)}
        </AppText>
      </View>
      <View
        className="h-4 rounded-full"
        style={{backgroundColor: colors.surfaceVariant}}>
        <View
          className="h-4 rounded-full"
          style={{
            width: `${(100 * level) / MAX_PAIN_LEVEL}%`,
            backgroundColor: colors[color],
          }}
        />
      </View>
    </View>
  );
}

interface EvidenceChartProps {
  evidence: EffectEvidence;
  classification: EffectClassification;
}

/** Mean pain after a category beside the overall mean, on the 0-10 scale. */
export function EvidenceChart({
  evidence: {meanPainAfter, overallMeanPain},
  classification,
}: EvidenceChartProps): ReactElement {
  const {t} = useTranslation('diary');
  const color =
    classification === 'trigger' || classification === 'reliever'
      ? classification
      : 'primary';
  return (
    <View
      accessible
      role="img"
      aria-label={t('evidence.chart.description', {
        after: formatPainLevel(meanPainAfter),
        usual: formatPainLevel(overallMeanPain),
      })}
      className="gap-2">
      <PainBar
        label={t('evidence.chart.after')}
        level={meanPainAfter}
        color={color}
      />
      <PainBar
        label={t('evidence.chart.usual')}
        level={overallMeanPain}
        color="textSecondary"
      />
      <View className="flex-row justify-between">
        {(['min', 'max'] as const).map(end => (
          <AppText
            key={end}
            variant="caption"
            color="textSecondary"
            isScaleCapped>
            {t(`evidence.chart.${end}`)}
          </AppText>
        ))}
      </View>
    </View>
  );
}
