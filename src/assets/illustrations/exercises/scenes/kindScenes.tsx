import type {ReactElement} from 'react';
import {Circle, Ellipse, G, Path, Rect} from 'react-native-svg';

import {COLOURS, type SceneProps} from '../palette';
import {Chair, Hills, Motif, Plant, Room} from '../parts/scenery';
import {Stroke} from '../parts/shapes';

export function RehabScene({tint}: SceneProps): ReactElement {
  return (
    <G>
      <Room tint={tint} />
      <Chair at={[54, 156]} scale={1.6} />
      <Plant at={[176, 154]} scale={1.7} />
      <Stroke d="M40 167H140" colour={COLOURS.coral} width={6} />
      <Circle cx={140} cy={153} r={17} fill={COLOURS.coral} />
      <Stroke
        d="M140 164A11 11 0 1 0 129 153A7 7 0 0 0 143 154"
        colour={COLOURS.linen}
        width={2}
      />
    </G>
  );
}

export function RelaxationScene({tint}: SceneProps): ReactElement {
  return (
    <G>
      <Room tint={tint} />
      <Circle cx={184} cy={52} r={32} fill={COLOURS.sun} opacity={0.25} />
      <Stroke
        d="M184 60V160M172 161H196M68 146L65 161M132 146L135 161"
        colour={COLOURS.woodShade}
        width={5}
      />
      <Path d="M173 34H195L204 64H164Z" fill={COLOURS.sun} />
      <Rect x={62} y={58} width={76} height={84} rx={24} fill={COLOURS.amber} />
      <Rect x={82} y={88} width={36} height={34} rx={10} fill={COLOURS.linen} />
      <Rect x={62} y={118} width={76} height={18} rx={8} fill={COLOURS.sun} />
      <Stroke d="M58 108V139H142V108" colour={COLOURS.coral} width={18} />
    </G>
  );
}

export function MindfulnessScene({tint}: SceneProps): ReactElement {
  return (
    <G>
      <Hills tint={tint} sun={[178, 52]} />
      <Motif name="cloud" at={[58, 40]} fill={tint.halo} />
      <Ellipse cx={120} cy={154} rx={88} ry={17} fill={COLOURS.water} />
      <Ellipse cx={116} cy={138} rx={42} ry={17} fill={COLOURS.sole} />
      <Ellipse cx={118} cy={110} rx={31} ry={13} fill={COLOURS.linen} />
      <Ellipse cx={115} cy={88} rx={22} ry={10} fill={COLOURS.wood} />
      <Ellipse cx={117} cy={71} rx={13} ry={8} fill={COLOURS.coral} />
      <Motif name="leaf" at={[166, 158]} angle={74} fill={COLOURS.leafShade} />
    </G>
  );
}
