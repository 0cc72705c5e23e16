import clamp from 'lodash/clamp';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {type GestureResponderEvent, View} from 'react-native';

import {MAX_PAIN_LEVEL} from '../../../constants/limits';
import type {DaySummary} from '../../../guidance';
import {useAppTheme} from '../../../themes/appTheme';
import {AxisTitles, DateAxis, GridLines, ValueAxis} from './ChartAxes';
import {getMinutesAxisMax, PLOT_HEIGHT} from './chartLayout';
import {ChartSeries} from './ChartSeries';
import {describeChart} from './describeChart';

interface TrendChartProps {
  days: readonly DaySummary[];
  selectedIndex?: number;
  onSelectDate?: (date: string) => void;
}

/** Daily mean pain against active minutes, each on its own scale. */
export function TrendChart({
  days,
  selectedIndex,
  onSelectDate,
}: TrendChartProps): ReactElement {
  const {t} = useTranslation('diary');
  const {colors} = useAppTheme();
  const [plotWidth, setPlotWidth] = useState(0);
  const slotWidth = plotWidth / days.length;

  // chart-kit's own selection fires on touch down, so it would also react to a scroll.
  function handleTap({nativeEvent}: GestureResponderEvent): void {
    const index = Math.floor(nativeEvent.locationX / slotWidth);
    onSelectDate?.(days[clamp(index, 0, days.length - 1)].date);
  }

  return (
    <View accessible role="img" aria-label={describeChart(days, t)}>
      <View aria-hidden className="gap-3.5">
        <AxisTitles />
        <View className="flex-row gap-2">
          <ValueAxis max={MAX_PAIN_LEVEL} />
          <View className="flex-1">
            <View
              testID="trend-plot"
              pointerEvents="box-only"
              onStartShouldSetResponder={() => onSelectDate !== undefined}
              onResponderRelease={handleTap}
              style={{height: PLOT_HEIGHT}}
              onLayout={event => setPlotWidth(event.nativeEvent.layout.width)}>
              {selectedIndex !== undefined && (
                <View
                  className="absolute -bottom-1.5 -top-1 items-center justify-end rounded-md"
                  style={{
                    left: selectedIndex * slotWidth,
                    width: slotWidth,
                    backgroundColor: colors.primaryContainer,
                  }}>
                  <View
                    className="h-[3px] w-full min-w-2 rounded-full"
                    style={{backgroundColor: colors.text}}
                  />
                </View>
              )}
              <GridLines />
              {plotWidth > 0 && (
                <ChartSeries days={days} plotWidth={plotWidth} />
              )}
            </View>
            <DateAxis days={days} />
          </View>
          <ValueAxis max={getMinutesAxisMax(days)} />
        </View>
      </View>
    </View>
  );
}
