import type {ReactElement} from 'react';
import {Circle, G, Path} from 'react-native-svg';

import {COLOURS, PEOPLE, type SceneProps} from '../palette';
import {FrontFigure} from '../parts/figures';
import {Halo, Motif} from '../parts/scenery';
import {Inset, Stroke} from '../parts/shapes';

const INSET_RADIUS = 19;

export function FiveSensesScene({tint}: SceneProps): ReactElement {
  const person = PEOPLE.coralTop;
  const [, skinShade] = person.skin;
  return (
    <G>
      <Halo tint={tint} />
      <FrontFigure
        person={person}
        hasOpenEyes
        at={[120, 134]}
        scale={1.9}
        arm={{elbow: [-19, 30], wrist: [-18, 48]}}
      />
      <Inset tint={tint} at={[46, 112]} radius={INSET_RADIUS}>
        <Path d="M-13 0Q0 -15 13 0Q0 15 -13 0Z" fill={COLOURS.water} />
        <Circle r={5} fill={COLOURS.ink} />
        <Circle cx={1.8} cy={-1.8} r={1.5} fill={COLOURS.linen} />
      </Inset>
      <Inset tint={tint} at={[66, 58]} radius={INSET_RADIUS}>
        <Circle cx={1} cy={5} r={7} fill={skinShade} />
        <Stroke
          d="M-3 8L-10 1M-3.5 2L-5.5 -8M0 1L-0.5 -11M3 1L4.5 -9.5M6 4L9 -5"
          colour={skinShade}
          width={3.6}
        />
      </Inset>
      <Inset tint={tint} at={[120, 32]} radius={INSET_RADIUS}>
        <Stroke d="M-3 7V-7L8 -10V4" colour={COLOURS.insetMark} />
        <Circle cx={-6} cy={7} r={4.2} fill={COLOURS.insetMark} />
        <Circle cx={5} cy={4.5} r={4.2} fill={COLOURS.insetMark} />
      </Inset>
      <Inset tint={tint} at={[174, 58]} radius={INSET_RADIUS}>
        {[0, 72, 144, 216, 288].map(angle => (
          <Circle
            key={angle}
            cy={-7}
            r={5}
            transform={`rotate(${angle})`}
            fill={COLOURS.sun}
          />
        ))}
        <Circle r={4} fill={COLOURS.woodShade} />
      </Inset>
      <Inset tint={tint} at={[194, 112]} radius={INSET_RADIUS}>
        <Path
          d="M0 -5C12 -11 14 6 5 11.5Q2.5 12.5 0 11Q-2.5 12.5 -5 11.5C-14 6 -12 -11 0 -5Z"
          fill={COLOURS.coral}
        />
        <Motif
          name="leaf"
          at={[0, -5]}
          angle={35}
          scale={0.42}
          fill={COLOURS.leaf}
        />
      </Inset>
    </G>
  );
}
