import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';

import {getEndMinute, type PainPoint} from '../../../guidance';
import {useNow} from '../../../hooks/clock/useNow';
import {useDayEntries} from '../../../hooks/entries/useDayEntries';
import {useTimeFormatter} from '../../../hooks/formatting/useTimeFormatter';
import type {DayPlan} from '../../../hooks/plans/useDayPlan';
import {useAppTheme} from '../../../themes/appTheme';
import {
  getDeviceMinuteOfDay,
  getLocalMinuteOfDay,
  parseTime,
} from '../../../utils/dates';
import {formatPainLevel} from '../../shared/formatPain';
import {AnimatedCurve} from './AnimatedCurve';
import {BlockMarks} from './BlockMarks';
import {ChartAxes} from './ChartAxes';
import {CHART_HEIGHT, createChartScale, getX, getY} from './chartScale';
import {createCurvePath} from './curvePath';
import {describeCurve} from './describeCurve';
import {getMarkStyles, LOGGED_POINT_RADIUS} from './markStyles';

interface PainChartProps {
  dayPlan: DayPlan;
  /** Drawn dashed behind the plan's curve while an edit is previewed. */
  savedCurve?: readonly PainPoint[];
}

export function PainChart({
  dayPlan: {date, blocks, curve},
  savedCurve,
}: PainChartProps): ReactElement {
  const {t} = useTranslation('today');
  const markStyles = getMarkStyles(useAppTheme().colors);
  const formatTime = useTimeFormatter();
  const nowMinute = getDeviceMinuteOfDay(useNow());
  const [width, setWidth] = useState(0);

  const loggedPoints = useDayEntries(date).painEntries.map(entry => ({
    ...entry,
    minuteOfDay: getLocalMinuteOfDay(entry.at, entry.utcOffsetMin),
  }));
  const scale = createChartScale(width, [
    nowMinute,
    ...loggedPoints.map(point => point.minuteOfDay),
    ...blocks.flatMap(block => [parseTime(block.start), getEndMinute(block)]),
  ]);
  const textAlternative = [
    t('chart.description', {
      summary: describeCurve(t, curve),
      startLevel: formatPainLevel(curve[0].level),
      endLevel: formatPainLevel(curve[curve.length - 1].level),
    }),
    ...loggedPoints.map(({level, minuteOfDay}) =>
      t('chart.loggedPoint', {level, time: formatTime(minuteOfDay)}),
    ),
  ].join(' ');

  return (
    <View
      accessible
      role="img"
      aria-label={textAlternative}
      style={{height: CHART_HEIGHT}}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      {width > 0 && (
        <Svg width={width} height={CHART_HEIGHT}>
          <ChartAxes scale={scale} nowMinute={nowMinute} />
          <BlockMarks blocks={blocks} scale={scale} />
          {savedCurve && (
            <Path
              testID="saved-curve"
              d={createCurvePath(savedCurve, scale)}
              {...markStyles.saved}
            />
          )}
          <AnimatedCurve path={createCurvePath(curve, scale)} />
          {loggedPoints.map(({id, minuteOfDay, level}) => (
            <Circle
              key={id}
              cx={getX(scale, minuteOfDay)}
              cy={getY(level)}
              r={LOGGED_POINT_RADIUS}
              {...markStyles.logged}
            />
          ))}
        </Svg>
      )}
    </View>
  );
}
