import {useEffect, useId} from 'react';
import type {ReactElement} from 'react';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {Defs, LinearGradient, Path, Stop} from 'react-native-svg';

import {useAppTheme} from '../../../themes/appTheme';
import {PLOT_BOTTOM} from './chartScale';
import {
  parseCoordinates,
  serializeAreaPath,
  serializeLinePath,
} from './curvePath';
import {getMarkStyles} from './markStyles';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const TIMING = {
  duration: 260,
  easing: Easing.out(Easing.cubic),
  reduceMotion: ReduceMotion.System,
};

export function AnimatedCurve({path}: {path: string}): ReactElement {
  const {colors} = useAppTheme();
  const gradientId = useId();
  const coordinates = useSharedValue(parseCoordinates(path));

  useEffect(() => {
    coordinates.set(withTiming(parseCoordinates(path), TIMING));
  }, [coordinates, path]);

  const lineProps = useAnimatedProps(() => ({
    d: serializeLinePath(coordinates.get()),
  }));
  const areaProps = useAnimatedProps(() => ({
    d: serializeAreaPath(coordinates.get(), PLOT_BOTTOM),
  }));

  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.chartLine} stopOpacity={0.32} />
          <Stop offset="1" stopColor={colors.chartLine} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      <AnimatedPath animatedProps={areaProps} fill={`url(#${gradientId})`} />
      <AnimatedPath
        testID="expected-curve"
        animatedProps={lineProps}
        {...getMarkStyles(colors).expected}
      />
    </>
  );
}
