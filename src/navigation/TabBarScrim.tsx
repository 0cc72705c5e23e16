import {useId} from 'react';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

import {useAppTheme} from '../themes/appTheme';

/** Fades out the content that scrolls under the tab bar. */
export function TabBarScrim(): ReactElement {
  const {gradient} = useAppTheme();
  const gradientId = useId();
  const color = gradient[gradient.length - 1];
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0">
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x2="0" y2="1">
            <Stop offset={0.1} stopColor={color} stopOpacity={0} />
            <Stop offset={0.65} stopColor={color} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
