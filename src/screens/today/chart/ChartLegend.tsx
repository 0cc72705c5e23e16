import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Line, Rect} from 'react-native-svg';

import {AppText} from '../../../components/AppText';
import {useAppTheme} from '../../../themes/appTheme';
import {
  BLOCK_MARK_HEIGHT,
  getMarkStyles,
  LOGGED_POINT_RADIUS,
  type MarkKind,
} from './markStyles';

function Swatch({kind}: {kind: MarkKind}): ReactElement {
  const {colors} = useAppTheme();
  const style = getMarkStyles(colors)[kind];
  switch (kind) {
    case 'logged':
      return <Circle cx={12} cy={6} r={LOGGED_POINT_RADIUS} {...style} />;
    case 'block':
      return (
        <Rect
          x={3}
          y={2.5}
          width={18}
          height={BLOCK_MARK_HEIGHT}
          rx={3}
          {...style}
        />
      );
    default:
      return <Line x1={2} x2={22} y1={6} y2={6} {...style} />;
  }
}

export function ChartLegend({
  items,
}: {
  items: readonly {kind: MarkKind; label: string}[];
}): ReactElement {
  return (
    <View
      aria-hidden
      className="flex-row flex-wrap justify-center gap-x-4 gap-y-1">
      {items.map(({kind, label}) => (
        <View key={kind} className="max-w-full flex-row items-center gap-1">
          <Svg width={24} height={12}>
            <Swatch kind={kind} />
          </Svg>
          <AppText variant="caption" color="textSecondary" isScaleCapped>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}
