/** Foregrounds for `Illustration`, in its 220 by 140 coordinate system. */
import type {ReactElement} from 'react';
import {Circle, G, Path, Rect} from 'react-native-svg';

import type {ThemeColors} from '../../themes/palettes';

const WHITE = '#FFFFFF';
const GREY = '#C9D6DF';
const YELLOW = '#FFC94D';
const CORAL = '#F58468';
const GREEN = '#2FB894';

interface SceneProps {
  colors: ThemeColors;
}

function Plant({x, y}: {x: number; y: number}): ReactElement {
  return (
    <G transform={`translate(${x} ${y})`} fill={GREEN}>
      <Rect x={-1.2} y={-22} width={2.4} height={22} rx={1.2} />
      <Path d="M0-9c-10 1-15-5-15-13 9-1 15 4 15 13zM0-17c-1-11 5-17 15-17 1 10-5 17-15 17z" />
    </G>
  );
}

export function DiaryScene({colors}: SceneProps): ReactElement {
  return (
    <G>
      <Circle cx={148} cy={38} r={16} fill={YELLOW} />
      <Rect
        x={52}
        y={47}
        width={116}
        height={70}
        rx={9}
        fill={colors.chartLine}
      />
      <Path
        d="M110 48c-14-9-34-10-51-6v66c17-4 37-3 51 5 14-8 34-9 51-5V42c-17-4-37-3-51 6z"
        fill={WHITE}
      />
      <G fill="none" strokeWidth={3} strokeLinecap="round">
        <Path d="M110 50v60" stroke={GREY} strokeWidth={1.5} />
        <Path
          d="M69 58c10-1 21 0 31 4M69 71c10-1 21 0 31 4M69 84c6-1 13 0 19 1"
          stroke={GREY}
        />
        <Path
          d="M120 80c4-18 9-18 12-6s7 2 10 2 5 3 10 3"
          stroke={colors.chartLine}
        />
        <Path d="M120 96c10-4 21-5 31-4" stroke={GREY} />
      </G>
      <G transform="rotate(28 172 92)">
        <Rect x={167} y={60} width={10} height={14} rx={4} fill={CORAL} />
        <Rect x={167} y={69} width={10} height={40} fill={YELLOW} />
        <Path d="M167 109h10l-5 11z" fill={GREY} />
      </G>
      <Plant x={40} y={119} />
    </G>
  );
}

export function SunriseScene({colors}: SceneProps): ReactElement {
  return (
    <G fill="none" strokeLinecap="round">
      <Path d="M78 86a32 32 0 0 1 64 0z" fill={YELLOW} />
      <Path
        d="M110 29v13M80 37l7 11M140 37l-7 11M60 58l11 6M160 58l-11 6"
        stroke={YELLOW}
        strokeWidth={5}
      />
      <Path
        d="M46 88c6-9 12-9 18 0s12 7 18 0c5-5 10-3 15-1h77"
        stroke={colors.chartLine}
        strokeWidth={7}
      />
      <Path
        d="M78 105h44M134 105h18M96 119h34"
        stroke={colors.chartBar}
        strokeWidth={6}
      />
    </G>
  );
}

export function CareScene({colors}: SceneProps): ReactElement {
  return (
    <G>
      <Path
        d="M96 84C78 72 73 63 73 55c0-15 18-18 23-6 5-12 23-9 23 6 0 8-5 17-23 29z"
        fill={CORAL}
      />
      <G
        fill="none"
        stroke={colors.chartLine}
        strokeWidth={6}
        strokeLinecap="round">
        <Path d="M70 27c-8 0-10 5-10 12v20c0 22 15 38 36 38s36-16 36-38V39c0-7-2-12-10-12" />
        <Path d="M96 97v4c0 14 12 22 30 22s32-9 32-28" />
      </G>
      <Circle cx={71} cy={27} r={5.5} fill={colors.chartBar} />
      <Circle cx={121} cy={27} r={5.5} fill={colors.chartBar} />
      <Circle cx={158} cy={84} r={14} fill={colors.chartLine} />
      <Circle cx={158} cy={84} r={7} fill={WHITE} />
      <Plant x={50} y={122} />
    </G>
  );
}

export function GoalScene({colors}: SceneProps): ReactElement {
  return (
    <G>
      <Circle cx={74} cy={46} r={14} fill={YELLOW} />
      <Path d="M40 120c8-26 22-38 38-38s30 14 40 38z" fill={colors.chartLine} />
      <Path d="M66 120c16-36 38-54 62-54s44 22 56 54z" fill={colors.chartBar} />
      <Path
        d="M104 116c30-6 38-14 24-21s-8-13 1-19"
        fill="none"
        stroke={WHITE}
        strokeWidth={4}
        strokeLinecap="round"
        strokeDasharray="1 8"
      />
      <Path d="M130 27h30l-8 11 8 11h-30z" fill={CORAL} />
      <Rect x={127} y={23} width={4} height={47} rx={2} fill={colors.primary} />
      <Rect
        x={32}
        y={118}
        width={160}
        height={5}
        rx={2.5}
        fill={colors.primary}
      />
    </G>
  );
}

export function MailScene({colors}: SceneProps): ReactElement {
  return (
    <G>
      <Path d="M62 66l48-34 48 34v40H62z" fill={colors.primary} />
      <Rect x={73} y={30} width={74} height={66} rx={7} fill={WHITE} />
      {[85, 95, 105, 115, 125, 135].map(centerX => (
        <Circle
          key={centerX}
          cx={centerX}
          cy={58}
          r={3.5}
          fill={colors.chartLine}
        />
      ))}
      <Rect x={92} y={41} width={36} height={4} rx={2} fill={GREY} />
      <Path
        d="M62 66l48 28 48-28v46a8 8 0 0 1-8 8H70a8 8 0 0 1-8-8z"
        fill={colors.chartLine}
      />
      <Circle cx={150} cy={33} r={11} fill={YELLOW} />
      <Plant x={46} y={121} />
    </G>
  );
}

export function OfflineScene({colors}: SceneProps): ReactElement {
  return (
    <G>
      <Circle cx={146} cy={48} r={18} fill={YELLOW} />
      <Path
        d="M76 110a23 23 0 0 1-2-46 34 34 0 0 1 66-2 24 24 0 0 1 6 48z"
        fill={colors.chartLine}
      />
      <G fill="none" stroke={WHITE} strokeWidth={4.5} strokeLinecap="round">
        <Path d="M88 74c12-11 30-11 42 0M97 84c7-6 17-6 24 0M109 95v.1" />
        <Path d="M91 58l37 40" stroke={colors.chartLine} strokeWidth={11} />
        <Path d="M91 58l37 40" />
      </G>
    </G>
  );
}

export function UmbrellaScene({colors}: SceneProps): ReactElement {
  return (
    <G strokeLinecap="round">
      <Path
        d="M110 24v86c0 12-17 12-17 0"
        fill="none"
        stroke={colors.primary}
        strokeWidth={4.5}
      />
      <Path
        d="M60 76c0-28 22-46 50-46s50 18 50 46c-10-9-23-9-33 0-10-9-24-9-34 0-10-9-23-9-33 0z"
        fill={colors.chartLine}
      />
      <Path
        d="M93 76c0-22 6-38 17-46 11 8 17 24 17 46-10-9-24-9-34 0z"
        fill={colors.chartBar}
      />
      <Path
        d="M62 34l-3 8M160 32l-3 8M174 60l-3 8M54 88l-3 8M170 90l-3 8"
        stroke={colors.chartLine}
        strokeWidth={3.5}
      />
      <Plant x={135} y={122} />
    </G>
  );
}
