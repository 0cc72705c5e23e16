import type {ReactElement} from 'react';
import {G, Path} from 'react-native-svg';

import {createTransform} from '../geometry';
import {COLOURS, PEOPLE, type SceneProps} from '../palette';
import {ProfileFigure} from '../parts/figures';
import {ProfileShoe} from '../parts/limbs';
import {Chair, Room} from '../parts/scenery';
import {Arrow, Inset, Stroke} from '../parts/shapes';

export function SitToStandScene({tint}: SceneProps): ReactElement {
  return (
    <G>
      <Room tint={tint} />
      <Chair at={[30, 163]} />
      <ProfileFigure
        person={PEOPLE.tealTop}
        hasOpenEyes
        pose={{
          hip: [55, 123],
          shoulder: [70, 90],
          headAngle: -16,
          nearArm: {elbow: [72, 110], wrist: [86, 118]},
          nearLeg: {knee: [86, 127], ankle: [77, 156]},
          farLeg: {knee: [90, 126], ankle: [84, 155]},
        }}
      />
      <Arrow
        from={[108, 100]}
        via={[134, 94]}
        to={[140, 54]}
        colour={tint.accent}
      />
      <Chair at={[140, 163]} />
      <ProfileFigure
        person={PEOPLE.tealTop}
        hasOpenEyes
        pose={{
          hip: [187, 94],
          shoulder: [187, 58],
          nearArm: {elbow: [185, 80], wrist: [189, 99]},
          nearLeg: {knee: [188, 126], ankle: [186, 156]},
          farLeg: {knee: [192, 125], ankle: [192, 155]},
        }}
      />
    </G>
  );
}

export function HeelRaisesScene({tint}: SceneProps): ReactElement {
  const person = PEOPLE.pinkTop;
  const [trousers] = person.trousers;
  return (
    <G>
      <Room tint={tint} />
      <Chair at={[172, 163]} scale={1.12} />
      <ProfileFigure
        person={person}
        hasOpenEyes
        pose={{
          hip: [132, 88],
          shoulder: [133, 52],
          nearArm: {elbow: [143, 73], wrist: [163, 82]},
          nearLeg: {knee: [132, 120], ankle: [130, 149], footAngle: 36},
          farLeg: {knee: [137, 119], ankle: [138, 148], footAngle: 36},
        }}
      />
      <Stroke d="M90 124L118 146" colour={tint.detail} width={1.5} />
      <Inset tint={tint} at={[62, 100]} radius={38}>
        <G transform={createTransform([4, -3], 36, 1.9)}>
          <ProfileShoe />
        </G>
        <Path
          d="M-6 -36.8A37.3 37.3 0 0 1 17 -33.2L13 -4Q4 2 -4 -7Z"
          fill={trousers}
        />
        <Stroke d="M-22 25H24" colour={tint.detail} width={3} />
        <Arrow
          from={[-21, 16]}
          to={[-21, -14]}
          isTwoWay
          colour={COLOURS.insetMark}
        />
      </Inset>
    </G>
  );
}
