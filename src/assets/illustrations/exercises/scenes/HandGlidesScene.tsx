import type {ReactElement} from 'react';
import {G, Path, Rect} from 'react-native-svg';

import {createTransform} from '../geometry';
import {COLOURS, PEOPLE, type SceneProps} from '../palette';
import {Halo} from '../parts/scenery';
import {Arrow, Limb, Stroke} from '../parts/shapes';

/** The vertical extent of the fingers; the palm spans y = 0 to 40. */
const HAND_SHAPES = [
  {name: 'straight', top: -40, bottom: 8},
  {name: 'hook', top: -23, bottom: 3},
  {name: 'fist', top: -8, bottom: 20},
  {name: 'flatFist', top: -8, bottom: 36},
] as const;

const FINGERS = [
  {x: -17, shortening: 2},
  {x: -8.5, shortening: 0},
  {x: 0, shortening: 1.5},
  {x: 8.5, shortening: 5},
];

function Hand({x, shape}: {x: number; shape: (typeof HAND_SHAPES)[number]}) {
  const [skin, skinShade] = PEOPLE.purpleTop.skin;
  const [sleeve, cuff] = PEOPLE.purpleTop.top;
  const isStraight = shape.name === 'straight';
  const showsNails = shape.name === 'hook' || shape.name === 'flatFist';
  return (
    <G transform={createTransform([x, 78])}>
      <Path
        d="M-17 0H17C18 18 18 34 11 44V62H-11V44C-18 36 -18 18 -17 0Z"
        fill={skin}
      />
      <Limb
        joints={[
          [-9, 35, 8],
          [-21, 21, 4.8],
          [-24, 8, 4],
        ]}
        fill={skin}
      />
      <Stroke
        d="M-12 17Q-2 24 -3 36M-3 15Q6 18 13 14"
        colour={skinShade}
        width={1.1}
      />
      {FINGERS.map(finger => {
        const top = shape.top + finger.shortening * (isStraight ? 2.2 : 1);
        const bottom = shape.bottom - finger.shortening / 2;
        return (
          <G key={finger.x}>
            <Rect
              x={finger.x}
              y={top}
              width={8.5}
              height={bottom - top}
              rx={4.25}
              fill={skin}
              stroke={skinShade}
              strokeWidth={1.1}
            />
            {showsNails && (
              <Rect
                x={finger.x + 1.9}
                y={bottom - 7}
                width={4.7}
                height={5.6}
                rx={2.2}
                fill={COLOURS.linen}
                opacity={0.6}
              />
            )}
          </G>
        );
      })}
      {isStraight && (
        <Rect x={-17.5} y={1} width={35} height={10} fill={skin} />
      )}
      <Rect x={-15} y={62} width={30} height={46} rx={5} fill={sleeve} />
      <Rect x={-13.5} y={56} width={27} height={9} rx={3} fill={cuff} />
    </G>
  );
}

export function HandGlidesScene({tint}: SceneProps): ReactElement {
  return (
    <G>
      <Halo tint={tint} />
      {HAND_SHAPES.map((shape, index) => (
        <Hand key={shape.name} x={43 + index * 54} shape={shape} />
      ))}
      <Arrow
        from={[74, 32]}
        via={[150, 18]}
        to={[202, 56]}
        colour={tint.accent}
      />
    </G>
  );
}
