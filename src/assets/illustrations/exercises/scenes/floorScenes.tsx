import type {ReactElement} from 'react';
import {G, Path} from 'react-native-svg';

import {createTransform} from '../geometry';
import {COLOURS, PEOPLE, type Person, type SceneProps} from '../palette';
import {ProfileFigure} from '../parts/figures';
import type {ArmPose} from '../parts/limbs';
import {Mat, Room} from '../parts/scenery';
import {Arrow, Inset, Limb, Stroke} from '../parts/shapes';

interface KneesBentProps extends SceneProps {
  person: Person;
  arm: ArmPose;
}

function KneesBentOnMat({tint, person, arm}: KneesBentProps): ReactElement {
  return (
    <G>
      <Room tint={tint} />
      <Mat tint={tint} />
      <G transform={createTransform([128, 136], 0, 1.5)}>
        <ProfileFigure
          person={person}
          pose={{
            hip: [0, 0],
            shoulder: [-36, -1],
            headAngle: 8,
            nearArm: arm,
            nearLeg: {knee: [21, -25], ankle: [37, 3.5]},
            farLeg: {knee: [26, -24], ankle: [44, 3.5]},
          }}
        />
      </G>
    </G>
  );
}

/** Both shins as seen from the feet, pivoting on the heels at the origin. */
function KneePair({
  person,
  angle,
}: {
  person: Person;
  angle: number;
}): ReactElement {
  const [trousers, trousersShade] = person.trousers;
  return (
    <G
      transform={createTransform([0, 22], angle)}
      opacity={angle === 0 ? 1 : 0.35}>
      <Limb
        joints={[
          [-4, -2, 3.5],
          [-5.5, -29, 5.8],
        ]}
        fill={trousers}
      />
      <Limb
        joints={[
          [4, -2, 3.5],
          [5.5, -29, 5.8],
        ]}
        fill={trousersShade}
      />
    </G>
  );
}

export function KneeRollsScene({tint}: SceneProps): ReactElement {
  const person = PEOPLE.coralTop;
  return (
    <G>
      <KneesBentOnMat
        tint={tint}
        person={person}
        arm={{elbow: [-16, 6], wrist: [3, 8]}}
      />
      <Stroke d="M128 72L148 88" colour={tint.detail} width={1.5} />
      <Inset tint={tint} at={[92, 54]} radius={43}>
        {[-48, 48, 0].map(angle => (
          <KneePair key={angle} person={person} angle={angle} />
        ))}
        <Path
          d="M-10 28C-10 17 0 17 0 28C0 17 10 17 10 28Z"
          fill={COLOURS.shoe}
          stroke={COLOURS.sole}
        />
        <Stroke d="M-24 29.5H24" colour={tint.detail} width={3} />
        <Arrow
          from={[-28, -14]}
          via={[0, -40]}
          to={[28, -14]}
          isTwoWay
          colour={COLOURS.insetMark}
        />
      </Inset>
    </G>
  );
}

/** A close-up of the lower back, whose underside arches `archHeight` above the mat. */
function LowerBack({
  tint,
  person,
  archHeight,
}: SceneProps & {person: Person; archHeight: number}): ReactElement {
  const [top] = person.top;
  const [trousers] = person.trousers;
  const archTop = 11 - archHeight;
  return (
    <G>
      <Path
        d="M11 -11L22 -22.2A31.3 31.3 0 0 1 31.2 2C26 9 22 11 14 11Z"
        fill={trousers}
      />
      <Path
        d={`M-29.3 -11Q-4 ${-10 - archHeight} 12 -12L16 11C6 11 4 ${archTop} -4 ${archTop}S-16 11 -29.3 11A31.3 31.3 0 0 1 -29.3 -11Z`}
        fill={top}
      />
      <Path d="M-29.3 11H29.3L25.6 18H-25.6Z" fill={tint.detail} />
    </G>
  );
}

export function PelvicTiltScene({tint}: SceneProps): ReactElement {
  const person = PEOPLE.yellowTop;
  return (
    <G>
      <KneesBentOnMat
        tint={tint}
        person={person}
        arm={{elbow: [-19, 1], wrist: [-3, -9]}}
      />
      <Stroke d="M95 153H117" colour={tint.accent} width={4} />
      <Arrow from={[104, 88]} to={[104, 111]} colour={tint.accent} />
      <Inset tint={tint} at={[68, 48]} radius={32}>
        <LowerBack tint={tint} person={person} archHeight={7} />
      </Inset>
      <Arrow from={[109, 48]} to={[131, 48]} isTwoWay colour={tint.accent} />
      <Inset tint={tint} at={[172, 48]} radius={32}>
        <LowerBack tint={tint} person={person} archHeight={0} />
        <Arrow from={[-4, -20]} to={[-4, 4]} colour={COLOURS.insetMark} />
      </Inset>
    </G>
  );
}
