import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {
  BarChart,
  LineChart,
  type LineChartDotRenderProps,
} from 'react-native-chart-kit/v2';
import {Circle} from 'react-native-svg';

import {MAX_PAIN_LEVEL, MIN_PAIN_LEVEL} from '../../../constants/limits';
import type {DaySummary} from '../../../guidance';
import {useAppTheme} from '../../../themes/appTheme';
import {DAYS_PER_WEEK} from '../../../utils/dates';
import {
  getBarChartFrame,
  getLineChartFrame,
  getMinutesAxisMax,
} from './chartLayout';

/** chart-kit has one value axis per chart, so `TrendChart` draws the axes of both. */
const UNLABELLED_CHART_PROPS = {
  xKey: 'date',
  theme: {background: 'transparent', plotBackground: 'transparent'},
  labelStrategy: 'hide',
  showHorizontalGridLines: false,
  formatXLabel: () => '',
  formatYLabel: () => '',
} as const;

const DENSE_SLOT_WIDTH = 5;

interface ChartSeriesProps {
  days: readonly DaySummary[];
  plotWidth: number;
}

/** The pain line layered over the bars of active minutes. */
export const ChartSeries = memo(function ChartSeriesContent({
  days,
  plotWidth,
}: ChartSeriesProps): ReactElement {
  const {colors, isDark} = useAppTheme();
  const rows = days.map(day => ({...day}));
  const barFrame = getBarChartFrame(plotWidth);
  const lineFrame = getLineChartFrame(plotWidth, days.length);
  const isDense = plotWidth / days.length < DENSE_SLOT_WIDTH;
  const barOpacity = isDark || isDense ? 0.42 : 0.6;
  const isWeek = days.length <= DAYS_PER_WEEK;

  function renderDot({
    x,
    y,
    dataIndex,
  }: LineChartDotRenderProps): ReactElement | null {
    // A day between two gaps has no line segment.
    const isIsolated = [dataIndex - 1, dataIndex + 1].every(
      index => (days[index]?.meanPain ?? null) === null,
    );
    return isWeek || isIsolated ? (
      <Circle
        testID="pain-point"
        cx={x}
        cy={y}
        r={isWeek ? 4.5 : 2.5}
        fill={colors.primary}
      />
    ) : null;
  }

  return (
    <>
      <View className="absolute" style={[barFrame, {opacity: barOpacity}]}>
        <BarChart
          {...UNLABELLED_CHART_PROPS}
          data={rows}
          series={[{yKey: 'activeMinutes', color: colors.chartBar}]}
          yDomain={[0, getMinutesAxisMax(days)]}
          width={barFrame.width}
          height={barFrame.height}
          barRadius={6}
        />
      </View>
      <View className="absolute" style={lineFrame}>
        <LineChart
          {...UNLABELLED_CHART_PROPS}
          data={rows}
          series={[
            {
              yKey: 'meanPain',
              color: colors.primary,
              strokeWidth: isDense ? 1.75 : 2.5,
            },
          ]}
          yDomain={[MIN_PAIN_LEVEL, MAX_PAIN_LEVEL]}
          width={lineFrame.width}
          height={lineFrame.height}
          curve="monotone"
          renderDot={renderDot}
        />
      </View>
    </>
  );
});
