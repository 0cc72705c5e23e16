import {useId} from 'react';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

import {useAppTheme} from '../themes/appTheme';

const STOP_OFFSETS = [0.04, 0.22, 0.62, 1];

export function GradientBackdrop(): ReactElement {
  const {gradient} = useAppTheme();
  const gradientId = useId();
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none">
        <Defs>
          <LinearGradient
            id={gradientId}
            x1="0.4"
            y1="-0.04"
            x2="0.6"
            y2="1.04">
            {gradient.map((color, index) => (
              <Stop
                key={index}
                offset={STOP_OFFSETS[index]}
                stopColor={color}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
