import clamp from 'lodash/clamp';
import {Fragment} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Line, Text} from 'react-native-svg';

import {MAX_PAIN_LEVEL, MIN_PAIN_LEVEL} from '../../../constants/limits';
import {useTimeFormatter} from '../../../hooks/formatting/useTimeFormatter';
import {useAppTheme} from '../../../themes/appTheme';
import {FONT_FAMILIES} from '../../../themes/fonts';
import {
  CHART_HEIGHT,
  type ChartScale,
  getX,
  getY,
  listTickMinutes,
  PLOT_BOTTOM,
  PLOT_LEFT,
  PLOT_TOP,
} from './chartScale';

const GRID_LEVELS = [MIN_PAIN_LEVEL, MAX_PAIN_LEVEL / 2, MAX_PAIN_LEVEL];
const NOW_LABEL_INSET = 12;

interface ChartAxesProps {
  scale: ChartScale;
  nowMinute: number;
}

export function ChartAxes({scale, nowMinute}: ChartAxesProps): ReactElement {
  const {t} = useTranslation('today');
  const {colors} = useAppTheme();
  const formatTime = useTimeFormatter();
  const nowX = getX(scale, nowMinute);
  const labelProps = {
    fill: colors.textSecondary,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 12,
    textAnchor: 'middle',
  } as const;

  return (
    <>
      {GRID_LEVELS.map(level => (
        <Fragment key={level}>
          <Line
            x1={PLOT_LEFT}
            x2={scale.plotRight}
            y1={getY(level)}
            y2={getY(level)}
            stroke={colors.surfaceVariant}
          />
          <Text
            {...labelProps}
            textAnchor="end"
            x={PLOT_LEFT - 8}
            y={getY(level) + 4}>
            {level}
          </Text>
        </Fragment>
      ))}
      {listTickMinutes(scale).map(minuteOfDay => (
        <Text
          key={minuteOfDay}
          {...labelProps}
          x={getX(scale, minuteOfDay)}
          y={CHART_HEIGHT - 4}>
          {formatTime(minuteOfDay).replace(/:00(?=[ap]m)/, '')}
        </Text>
      ))}
      <Line
        x1={nowX}
        x2={nowX}
        y1={PLOT_TOP - 5}
        y2={PLOT_BOTTOM}
        stroke={colors.textSecondary}
        strokeDasharray="2 3"
      />
      <Text
        {...labelProps}
        x={clamp(
          nowX,
          PLOT_LEFT + NOW_LABEL_INSET,
          scale.plotRight - NOW_LABEL_INSET,
        )}
        y={PLOT_TOP - 9}>
        {t('chart.now')}
      </Text>
    </>
  );
}
