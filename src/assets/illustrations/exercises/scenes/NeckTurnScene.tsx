import type {ReactElement} from 'react';
import {G, Path} from 'react-native-svg';

import {PEOPLE, type SceneProps} from '../palette';
import {FrontFigure} from '../parts/figures';
import {ProfileHead} from '../parts/heads';
import {Halo} from '../parts/scenery';
import {Arrow, Inset, Limb} from '../parts/shapes';

export function NeckTurnScene({tint}: SceneProps): ReactElement {
  const person = PEOPLE.blueTop;
  const [, skinShade] = person.skin;
  const [top] = person.top;
  return (
    <G>
      <Halo tint={tint} />
      <FrontFigure
        person={person}
        hasOpenEyes
        at={[120, 116]}
        scale={2.2}
        arm={{elbow: [-19, 30], wrist: [-18, 48]}}
      />
      {[-1, 1].map(side => (
        <G key={side}>
          <Inset tint={tint} at={[120 + side * 70, 82]} radius={30}>
            <Path
              d="M-19 22.3C-14 13 14 13 19 22.3A29.3 29.3 0 0 1 -19 22.3Z"
              fill={top}
            />
            <Limb
              joints={[
                [0, 4, 5],
                [0, 15, 5.4],
              ]}
              fill={skinShade}
            />
            <G transform={`translate(0 -5) scale(${side * 1.3} 1.3)`}>
              <ProfileHead person={person} hasOpenEyes />
            </G>
          </Inset>
          <Arrow
            from={[120 + side * 10, 30]}
            via={[120 + side * 38, 26]}
            to={[120 + side * 54, 44]}
            colour={tint.accent}
          />
        </G>
      ))}
    </G>
  );
}
