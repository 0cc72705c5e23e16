import times from 'lodash/times';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {useAppTheme} from '../themes/appTheme';

interface SegmentedProgressBarProps {
  filledCount: number;
  segmentCount: number;
  /** Uses colours that contrast with the backdrop instead of with a card. */
  isOnGradient?: boolean;
}

/** Hidden from screen readers: text near the bar must state the progress. */
export function SegmentedProgressBar({
  filledCount,
  segmentCount,
  isOnGradient = false,
}: SegmentedProgressBarProps): ReactElement {
  const {colors} = useAppTheme();
  const filledColor = isOnGradient ? colors.primary : colors.chartLine;
  const emptyColor = isOnGradient ? colors.surface : colors.surfaceVariant;
  return (
    <View aria-hidden className="flex-row gap-1">
      {times(segmentCount, index => (
        <View
          key={index}
          className="h-1.5 flex-1 rounded-full"
          style={{
            backgroundColor: index < filledCount ? filledColor : emptyColor,
          }}
        />
      ))}
    </View>
  );
}
