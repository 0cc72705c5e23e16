import {type ReactElement, useId} from 'react';
import {View} from 'react-native';
import Svg, {Defs, G, LinearGradient, Path, Rect, Stop} from 'react-native-svg';

import {type AppTheme, useAppTheme} from '../../../themes/appTheme';

const WIDTH = 96;
const HEIGHT = 128;
const CURVE_PATH = 'M15 55c10 0 12-17 22-17s10 12 20 12s12-6 24-6';

function ThemeScene({
  theme: {colors, gradient},
}: {
  theme: AppTheme;
}): ReactElement {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0.2" y1="0" x2="0.6" y2="1">
          {gradient.map((color, index) => (
            <Stop
              key={index}
              offset={index / (gradient.length - 1)}
              stopColor={color}
            />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width={WIDTH} height={HEIGHT} fill={`url(#${gradientId})`} />
      <Rect x={11} y={12} width={30} height={7} rx={3.5} fill={colors.text} />
      <G fill={colors.surface}>
        <Rect x={7} y={27} width={82} height={42} rx={7} />
        <Rect x={50} y={73} width={39} height={15} rx={6} />
        <Rect x={7} y={92} width={82} height={28} rx={7} />
      </G>
      <Path
        d={CURVE_PATH}
        fill="none"
        stroke={colors.chartLine}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
      <Rect x={7} y={73} width={39} height={15} rx={6} fill={colors.primary} />
      <Rect
        x={13}
        y={99}
        width={14}
        height={14}
        rx={4}
        fill={colors.chartBar}
      />
      <Path
        d="M34 103h44M34 110h26"
        stroke={colors.divider}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </>
  );
}

/** A miniature of Today, divided into one vertical slice per theme. */
export function ThemeThumbnail({themes}: {themes: AppTheme[]}): ReactElement {
  const {colors} = useAppTheme();
  const sliceWidth = WIDTH / themes.length;
  return (
    <View
      aria-hidden
      className="w-full flex-row overflow-hidden rounded-tile border"
      style={{aspectRatio: WIDTH / HEIGHT, borderColor: colors.divider}}>
      {themes.map((theme, index) => (
        <View key={index} className="flex-1">
          <Svg
            width="100%"
            height="100%"
            viewBox={`${index * sliceWidth} 0 ${sliceWidth} ${HEIGHT}`}
            preserveAspectRatio="none">
            <ThemeScene theme={theme} />
          </Svg>
        </View>
      ))}
    </View>
  );
}
