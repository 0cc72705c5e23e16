import type {ReactElement} from 'react';
import {Circle, G, Rect} from 'react-native-svg';

import {createTransform} from '../geometry';
import {COLOURS, PEOPLE, type SceneProps} from '../palette';
import {FrontFigure, ProfileFigure} from '../parts/figures';
import {Floor, Halo, Mat, Motif, Plant, Room} from '../parts/scenery';
import {Arrow, Stroke} from '../parts/shapes';

export function BodyScanScene({tint}: SceneProps): ReactElement {
  return (
    <G>
      <Room tint={tint} />
      {[44, 31].map(radius => (
        <Circle
          key={radius}
          cx={150}
          cy={128}
          r={radius}
          fill={COLOURS.sun}
          opacity={0.28}
        />
      ))}
      <Floor tint={tint} />
      <Mat tint={tint} />
      <G transform={createTransform([121, 137], 0, 1.4)}>
        <ProfileFigure
          person={PEOPLE.tealTop}
          pose={{
            hip: [0, 0],
            shoulder: [-36, -1],
            headAngle: 8,
            nearArm: {elbow: [-16, 5], wrist: [3, 7]},
            nearLeg: {knee: [31, 2], ankle: [61, 5], footAngle: -72},
            farLeg: {knee: [30, -1], ankle: [58, 2], footAngle: -84},
          }}
        />
      </G>
      <Arrow
        from={[200, 92]}
        via={[126, 30]}
        to={[52, 92]}
        colour={tint.accent}
      />
      <Motif name="sparkle" at={[150, 108]} scale={1.5} fill={COLOURS.amber} />
      <Motif name="sparkle" at={[92, 98]} fill={tint.detail} />
      <Motif name="sparkle" at={[168, 40]} fill={tint.detail} />
    </G>
  );
}

export function BreathingSpaceScene({tint}: SceneProps): ReactElement {
  return (
    <G>
      {[102, 76].map(radius => (
        <Circle
          key={radius}
          cx={120}
          cy={88}
          r={radius}
          fill={tint.halo}
          opacity={0.6}
        />
      ))}
      <Circle cx={120} cy={88} r={52} fill={tint.detail} opacity={0.5} />
      <Floor tint={tint} />
      <Plant at={[44, 162]} />
      <Stroke
        d="M94 124L90 162M146 124L150 162"
        colour={COLOURS.woodShade}
        width={5}
      />
      <Rect x={86} y={117} width={68} height={9} rx={4.5} fill={COLOURS.wood} />
      <FrontFigure
        person={PEOPLE.yellowTop}
        at={[120, 56]}
        scale={1.25}
        arm={{elbow: [-21, 27], wrist: [-15, 43]}}
        leg={{knee: [-12, 54], ankle: [-10, 79]}}
      />
    </G>
  );
}

export function KindnessPauseScene({tint}: SceneProps): ReactElement {
  return (
    <G>
      <Halo tint={tint} />
      <FrontFigure
        person={PEOPLE.pinkTop}
        at={[120, 88]}
        scale={2.2}
        arm={{elbow: [-21, 30], wrist: [-6, 21]}}
        mirroredArm={{elbow: [-21, 31], wrist: [-5, 25]}}
      />
      <Motif
        name="heart"
        at={[186, 58]}
        angle={14}
        scale={1.7}
        fill={COLOURS.coral}
      />
      <Motif
        name="heart"
        at={[54, 76]}
        angle={-16}
        scale={1.15}
        fill={COLOURS.amber}
      />
      <Motif
        name="heart"
        at={[196, 98]}
        angle={8}
        scale={0.7}
        fill={tint.detail}
      />
      <Motif name="sparkle" at={[66, 44]} fill={tint.detail} />
    </G>
  );
}
