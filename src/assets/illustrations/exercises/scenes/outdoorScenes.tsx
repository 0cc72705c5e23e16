import type {ReactElement} from 'react';
import {Ellipse, G, Path, Rect} from 'react-native-svg';

import {createTransform} from '../geometry';
import {COLOURS, PEOPLE, type SceneProps} from '../palette';
import {ProfileFigure} from '../parts/figures';
import {Hills, Motif, Tree} from '../parts/scenery';
import {Stroke} from '../parts/shapes';

export function CalmPlaceScene({tint}: SceneProps): ReactElement {
  return (
    <G>
      <Hills tint={tint} sun={[152, 74]} />
      <Motif name="cloud" at={[196, 36]} fill={tint.halo} />
      <Motif name="cloud" at={[98, 28]} scale={0.8} fill={tint.halo} />
      <Rect x={-40} y={104} width={320} height={76} fill={COLOURS.water} />
      <Stroke
        d="M136 112H168M143 120H161M196 136H214"
        colour={COLOURS.linen}
        opacity={0.7}
      />
      <Path d="M200 110V84L216 110ZM197 110V92L187 110Z" fill={COLOURS.linen} />
      <Path
        d="M185 113H217Q214 120 208 120H193Q187 120 185 113Z"
        fill={COLOURS.coral}
      />
      <Path
        d="M-40 130C40 122 120 136 170 154C200 164 240 166 280 164V180H-40Z"
        fill={tint.ground}
      />
      <G transform={createTransform([76, 130], 0, 1.12)}>
        <Stroke
          d="M-38 -42L14 29M-24 29L28 6"
          colour={COLOURS.woodShade}
          width={4}
        />
        <Stroke
          d="M-37 -42C-20 -4 -12 20 27 5"
          colour={COLOURS.coral}
          width={6}
        />
        <ProfileFigure
          person={PEOPLE.yellowTop}
          pose={{
            hip: [0, 0],
            shoulder: [-16, -32],
            headAngle: 12,
            nearArm: {elbow: [-6, -12], wrist: [13, -10]},
            nearLeg: {knee: [32, -4], ankle: [45, 24]},
            farLeg: {knee: [34, -6], ankle: [54, 21]},
          }}
        />
      </G>
    </G>
  );
}

export function ThoughtsOnLeavesScene({tint}: SceneProps): ReactElement {
  return (
    <G>
      <Hills tint={tint} sun={[192, 48]} />
      <Tree at={[28, 134]} scale={1.35} />
      <Path
        d="M176 117C140 126 150 136 140 148C132 160 112 168 100 180H236C240 160 206 150 200 138C196 128 206 118 214 111Z"
        fill={COLOURS.water}
      />
      <Stroke
        d="M170 134H188M156 156H186M180 175H212"
        colour={COLOURS.linen}
        width={2}
        opacity={0.7}
      />
      <Motif
        name="leaf"
        at={[169, 129]}
        angle={80}
        scale={0.7}
        fill={COLOURS.sun}
      />
      <Motif
        name="leaf"
        at={[156, 150]}
        angle={78}
        scale={1.1}
        fill={COLOURS.coral}
      />
      <Motif
        name="leaf"
        at={[180, 166]}
        angle={92}
        scale={1.25}
        fill={COLOURS.amber}
      />
      <Motif name="cloud" at={[130, 52]} scale={1.35} fill={COLOURS.linen} />
      <Motif
        name="leaf"
        at={[119, 53]}
        angle={68}
        scale={0.7}
        fill={COLOURS.amber}
      />
      <Ellipse cx={104} cy={67} rx={3.5} ry={3} fill={COLOURS.linen} />
      <G transform={createTransform([68, 140], 0, 1.1)}>
        <ProfileFigure
          person={PEOPLE.purpleTop}
          pose={{
            hip: [0, 0],
            shoulder: [4, -36],
            headAngle: 6,
            nearArm: {elbow: [14, -19], wrist: [31, -21]},
            nearLeg: {knee: [27, -17], ankle: [43, 5]},
            farLeg: {knee: [30, -19], ankle: [49, 2]},
          }}
        />
      </G>
    </G>
  );
}

export function MindfulWalkingScene({tint}: SceneProps): ReactElement {
  return (
    <G>
      <Hills tint={tint} sun={[52, 44]} />
      <Motif name="cloud" at={[172, 30]} scale={0.9} fill={tint.halo} />
      <Tree at={[200, 130]} />
      <Tree at={[30, 120]} scale={0.5} />
      {[26, 48, 70].map((x, index) => (
        <Ellipse
          key={x}
          cx={x}
          cy={index % 2 === 0 ? 164 : 157}
          rx={7}
          ry={2.6}
          fill={tint.accent}
          opacity={0.2 + index * 0.15}
        />
      ))}
      <Ellipse cx={122} cy={164} rx={36} ry={4} fill={tint.detail} />
      <ProfileFigure
        person={PEOPLE.coralTop}
        hasOpenEyes
        pose={{
          hip: [119, 97],
          shoulder: [121, 61],
          headAngle: 4,
          nearArm: {elbow: [111, 81], wrist: [107, 100]},
          farArm: {elbow: [129, 82], wrist: [142, 96]},
          nearLeg: {knee: [133, 126], ankle: [139, 156], footAngle: -10},
          farLeg: {knee: [114, 128], ankle: [98, 151], footAngle: 30},
        }}
      />
    </G>
  );
}
