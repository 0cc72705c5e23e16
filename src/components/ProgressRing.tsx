import clamp from 'lodash/clamp';
import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';
import {CircularProgress} from 'react-native-circular-progress';

import {useAppTheme} from '../themes/appTheme';

interface ProgressRingProps extends PropsWithChildren {
  /** From 0 to 1. */
  fraction: number;
  diameter: number;
  strokeWidth: number;
}

/** Hidden from screen readers: text beside the ring must state the progress. */
export function ProgressRing({
  fraction,
  diameter,
  strokeWidth,
  children,
}: ProgressRingProps): ReactElement {
  const {colors} = useAppTheme();
  return (
    <View aria-hidden style={{width: diameter, height: diameter}}>
      <CircularProgress
        size={diameter}
        width={strokeWidth}
        fill={clamp(fraction, 0, 1) * 100}
        rotation={0}
        lineCap="round"
        tintColor={colors.chartLine}
        backgroundColor={colors.surfaceVariant}
      />
      <View className="absolute inset-0 items-center justify-center">
        {children}
      </View>
    </View>
  );
}
