import {useId, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Circle, Defs, LinearGradient, Stop} from 'react-native-svg';

import {AppText} from '../../../components/AppText';
import {useAppTheme} from '../../../themes/appTheme';
import type {BreathingPace} from '../../../types/exercises';
import {getBreathPhase} from './timeline';
import {TICK_INTERVAL_MS, type Playback} from './usePlayback';

const DISCS = [
  {minScale: 0.66, maxScale: 1, opacity: 0.14},
  {minScale: 0.6, maxScale: 0.86, opacity: 0.26},
  {minScale: 0.54, maxScale: 0.71, opacity: 1},
];

/** Longer than a tick, so that a late tick does not interrupt the motion. */
const TRANSITION_MS = 1.5 * TICK_INTERVAL_MS;
const MIN_DIAMETER_FOR_LARGE_LABEL = 250;

function Disc({
  scale,
  opacity,
}: {
  scale: number;
  opacity: number;
}): ReactElement {
  const {colors, isDark} = useAppTheme();
  const gradientId = useId();
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [
      {
        scale: withTiming(scale, {
          duration: TRANSITION_MS,
          easing: Easing.linear,
        }),
      },
    ],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, scaleStyle]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0.1" stopColor={colors.chartBar} />
            <Stop
              offset="0.9"
              stopColor={isDark ? colors.primary : colors.inversePrimary}
            />
          </LinearGradient>
        </Defs>
        <Circle
          cx={50}
          cy={50}
          r={50}
          fill={`url(#${gradientId})`}
          opacity={opacity}
        />
      </Svg>
    </Animated.View>
  );
}

interface BreathingPacerProps {
  pace: BreathingPace;
  playback: Playback;
  diameter: number;
}

/** With reduced motion the discs stay still, and the label and count give the pace. */
export function BreathingPacer({
  pace,
  playback,
  diameter,
}: BreathingPacerProps): ReactElement {
  const {t} = useTranslation('exercises');
  const {isDark} = useAppTheme();
  const phase = getBreathPhase(pace, playback.stepElapsedSec);
  const expansion = useReducedMotion() ? 1 : phase.expansion;
  // The disc is light in both themes.
  const textColor = isDark ? 'onPrimary' : 'text';
  const isLarge = diameter >= MIN_DIAMETER_FOR_LARGE_LABEL;

  return (
    <View
      accessible
      role="img"
      aria-label={t('player.pace', pace)}
      className="items-center justify-center"
      style={{width: diameter, height: diameter}}>
      {DISCS.map(({minScale, maxScale, opacity}) => (
        <Disc
          key={maxScale}
          scale={minScale + (maxScale - minScale) * expansion}
          opacity={opacity}
        />
      ))}
      <AppText
        variant={isLarge ? 'heading' : 'label'}
        color={textColor}
        isScaleCapped>
        {t(`player.${phase.direction}${isLarge ? '' : 'Short'}`)}
      </AppText>
      <AppText
        variant={isLarge ? 'title' : 'heading'}
        color={textColor}
        isScaleCapped>
        {phase.count}
      </AppText>
    </View>
  );
}
