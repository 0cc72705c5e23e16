import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {G, Path, Rect} from 'react-native-svg';

import {useAppTheme} from '../themes/appTheme';

export function LogoMark({size = 72}: {size?: number}): ReactElement {
  const {colors} = useAppTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 72 72">
        <Rect width={72} height={72} rx={21} fill={colors.primary} />
        <G
          fill="none"
          stroke={colors.onPrimary}
          strokeWidth={3.6}
          strokeLinecap="round"
          strokeLinejoin="round">
          <Path d="M25 36a11 11 0 0 1 22 0" />
          <Path d="M15 47c2.5-3 5-3 7.5 0s5 2.5 7.5 0s4.5-1.5 7 0c1.5 .8 3 .5 5 .5h15" />
        </G>
      </Svg>
    </View>
  );
}
