import type {ReactElement} from 'react';
import {Circle, Ellipse, G, Path, Rect} from 'react-native-svg';

import {createTransform} from '../geometry';
import {COLOURS, PEOPLE, type SceneProps} from '../palette';
import {FrontFigure, ProfileFigure} from '../parts/figures';
import {ProfileHead} from '../parts/heads';
import {Halo, Motif, Plant, Room} from '../parts/scenery';
import {Stroke} from '../parts/shapes';

export function BellyBreathingScene({tint}: SceneProps): ReactElement {
  return (
    <G>
      <Halo tint={tint} />
      <FrontFigure
        person={PEOPLE.purpleTop}
        at={[120, 86]}
        scale={2.2}
        arm={{elbow: [-22, 26], wrist: [-6, 17]}}
        mirroredArm={{elbow: [-23, 29], wrist: [-6, 35]}}
      />
      <Stroke
        d="M52 140Q45 154 52 168M39 134Q29 154 39 174M190 140Q197 154 190 168M203 134Q213 154 203 174"
        colour={tint.accent}
        width={3}
        opacity={0.6}
      />
      <Motif name="sparkle" at={[180, 50]} scale={1.3} fill={COLOURS.sun} />
      <Motif name="sparkle" at={[58, 68]} fill={tint.detail} />
    </G>
  );
}

export function EvenBreathingScene({tint}: SceneProps): ReactElement {
  return (
    <G>
      <Room tint={tint} />
      <Plant at={[196, 162]} scale={1.1} />
      <G transform={createTransform([84, 114], 0, 1.25)}>
        <Stroke
          d="M-16 24L-19 39M20 24L23 39"
          colour={COLOURS.woodShade}
          width={4}
        />
        <Stroke d="M-25 -38L-17 17H19" colour={COLOURS.amber} width={18} />
        <ProfileFigure
          person={PEOPLE.blueTop}
          pose={{
            hip: [0, 0],
            shoulder: [-5, -36],
            nearArm: {elbow: [0, -15], wrist: [19, -9]},
            nearLeg: {knee: [33, 2], ankle: [36, 33]},
            farLeg: {knee: [37, 0], ankle: [45, 32]},
          }}
        />
      </G>
      <Stroke
        d="M108 46H160C174 46 174 28 162 28C156 28 154 33 155 36"
        colour={tint.accent}
        width={3}
      />
      <Stroke
        d="M114 56H184C198 56 198 74 186 74C180 74 178 69 179 66M124 66H152"
        colour={tint.accent}
        width={3}
        opacity={0.5}
      />
    </G>
  );
}

export function TenseAndReleaseScene({tint}: SceneProps): ReactElement {
  return (
    <G>
      <Halo tint={tint} />
      <FrontFigure
        person={PEOPLE.tealTop}
        at={[120, 92]}
        scale={2.1}
        arm={{elbow: [-26, 28], wrist: [-32, 8], handShape: 'fist'}}
        mirroredArm={{elbow: [-26, 28], wrist: [-32, 8], handShape: 'spread'}}
      />
      <Stroke
        d="M33 91L26 86M42 82L39 73M56 81L60 73"
        colour={tint.accent}
        width={3}
      />
      <Motif name="sparkle" at={[196, 66]} scale={1.4} fill={COLOURS.sun} />
      <Motif name="sparkle" at={[180, 52]} scale={0.9} fill={tint.detail} />
      <Motif name="sparkle" at={[204, 44]} scale={0.7} fill={tint.detail} />
    </G>
  );
}

export function WarmAndHeavyScene({tint}: SceneProps): ReactElement {
  const person = PEOPLE.pinkTop;
  const [top] = person.top;
  return (
    <G>
      <Room tint={tint} />
      <Path
        d="M152 32A19 19 0 1 0 168 57A15 15 0 0 1 152 32Z"
        fill={COLOURS.sun}
      />
      <Motif name="sparkle" at={[106, 42]} scale={1.2} fill={COLOURS.sun} />
      <Motif name="sparkle" at={[80, 60]} scale={0.8} fill={tint.detail} />
      <Motif name="sparkle" at={[186, 72]} fill={tint.detail} />
      <Stroke
        d="M26 92V160M214 116V160M26 146H214"
        colour={COLOURS.woodShade}
        width={7}
      />
      <Rect
        x={29}
        y={126}
        width={182}
        height={17}
        rx={6}
        fill={COLOURS.linenShade}
      />
      <Rect x={31} y={111} width={52} height={18} rx={9} fill={COLOURS.linen} />
      <Rect x={73} y={100} width={40} height={28} rx={13} fill={top} />
      <G transform={createTransform([58, 102], -68, 1.45)}>
        <ProfileHead person={person} />
      </G>
      <Path
        d="M92 97C120 92 136 104 160 104C176 104 182 108 192 101C204 95 209 112 209 132Q209 141 200 141H92Z"
        fill={COLOURS.amber}
      />
      <Stroke
        d="M126 102Q130 120 127 138M152 107Q156 122 153 138M178 109Q182 122 179 138"
        colour={COLOURS.sun}
        width={4}
      />
      <Rect x={86} y={94} width={17} height={49} rx={7} fill={COLOURS.sun} />
    </G>
  );
}

export function SoftenFromTheFeetScene({tint}: SceneProps): ReactElement {
  return (
    <G>
      <Room tint={tint} />
      {[66, 48, 30].map(radius => (
        <Ellipse
          key={radius}
          cx={120}
          cy={164}
          rx={radius}
          ry={radius / 5.5}
          fill={tint.accent}
          opacity={0.16}
        />
      ))}
      <FrontFigure
        person={PEOPLE.coralTop}
        at={[120, 52]}
        arm={{elbow: [-21, 28], wrist: [-27, 46]}}
        leg={{knee: [-9, 75], ankle: [-10, 103]}}
      />
      <Stroke
        d="M80 144C66 128 80 116 70 98M160 144C174 128 160 116 170 98"
        colour={tint.detail}
        width={3}
      />
      <Motif name="sparkle" at={[68, 82]} scale={1.3} fill={COLOURS.sun} />
      <Motif name="sparkle" at={[172, 82]} scale={1.3} fill={COLOURS.sun} />
      <Circle cx={76} cy={60} r={2.5} fill={tint.detail} />
      <Circle cx={164} cy={60} r={2.5} fill={tint.detail} />
      <Plant at={[204, 158]} />
    </G>
  );
}
