import type {ReactElement} from 'react';
import {Circle, G, Path, Rect} from 'react-native-svg';

import {createTransform, type Point} from '../geometry';
import {COLOURS, type SceneProps} from '../palette';
import {Stroke} from './shapes';

interface Placement {
  at: Point;
  angle?: number;
  scale?: number;
}

const MOTIF_PATHS = {
  leaf: 'M0 0C-8 -7 -7 -18 0 -26C7 -18 8 -7 0 0Z',
  heart: 'M0 8C-13 0 -9 -9 -4 -8Q-1 -7.5 0 -4.5Q1 -7.5 4 -8C9 -9 13 0 0 8Z',
  sparkle: 'M0 -6Q1 -1 6 0Q1 1 0 6Q-1 1 -6 0Q-1 -1 0 -6Z',
  cloud:
    'M-16 6A6 6 0 0 1 -14 -5.5A10 10 0 0 1 4 -8A7 7 0 0 1 14 -3A4.6 4.6 0 0 1 16 6Z',
};

interface MotifProps extends Placement {
  name: keyof typeof MOTIF_PATHS;
  fill: string;
}

export function Motif({
  name,
  at,
  angle,
  scale,
  fill,
}: MotifProps): ReactElement {
  return (
    <Path
      d={MOTIF_PATHS[name]}
      transform={createTransform(at, angle, scale)}
      fill={fill}
    />
  );
}

export function Halo({tint}: SceneProps): ReactElement {
  return (
    <Path
      d="M28 112C18 58 62 12 124 12C182 12 222 52 214 112C208 160 176 190 120 190C70 190 36 160 28 112Z"
      fill={tint.halo}
    />
  );
}

export function Floor({tint}: SceneProps): ReactElement {
  return <Rect x={-40} y={150} width={320} height={40} fill={tint.ground} />;
}

export function Room({tint}: SceneProps): ReactElement {
  return (
    <G>
      <Halo tint={tint} />
      <Floor tint={tint} />
    </G>
  );
}

/** The top of the mat is at y = 152, with a pillow at its left end. */
export function Mat({tint}: SceneProps): ReactElement {
  return (
    <G>
      <Rect x={14} y={150} width={212} height={9} rx={4.5} fill={tint.detail} />
      <Rect
        x={20}
        y={139}
        width={42}
        height={13}
        rx={6.5}
        fill={COLOURS.linen}
      />
    </G>
  );
}

/** Faces right. `at` is the foot of the back leg; the seat is 29 units above it. */
export function Chair({at, scale}: Placement): ReactElement {
  return (
    <G transform={createTransform(at, 0, scale)}>
      <Stroke
        d="M0 -2L3 -27L-1 -68M33 -27L35 -2M2 -13H34"
        colour={COLOURS.woodShade}
        width={4}
      />
      <Stroke d="M3 -27H35M2.5 -46L0 -68" colour={COLOURS.wood} width={6.5} />
    </G>
  );
}

export function Plant({at, scale}: Placement): ReactElement {
  return (
    <G transform={createTransform(at, 0, scale)}>
      <Motif name="leaf" at={[-1, -13]} angle={-36} fill={COLOURS.leafShade} />
      <Motif name="leaf" at={[1, -13]} angle={38} fill={COLOURS.leafShade} />
      <Motif name="leaf" at={[0, -13]} scale={1.35} fill={COLOURS.leaf} />
      <Path
        d="M-10 -16H10L8 -3Q7.5 0 4 0H-4Q-7.5 0 -8 -3Z"
        fill={COLOURS.wood}
      />
    </G>
  );
}

export function Tree({at, scale}: Placement): ReactElement {
  return (
    <G transform={createTransform(at, 0, scale)}>
      <Circle cx={13} cy={-46} r={17} fill={COLOURS.leafShade} />
      <Circle cx={-12} cy={-46} r={17} fill={COLOURS.leaf} />
      <Circle cy={-63} r={19} fill={COLOURS.leaf} />
      <Stroke
        d="M0 0V-50M0 -28L10 -40M0 -36L-8 -45"
        colour={COLOURS.woodShade}
        width={4}
      />
    </G>
  );
}

/** A sun behind two ranges of hills, which fill the scene below y = 125. */
export function Hills({tint, sun}: SceneProps & {sun: Point}): ReactElement {
  return (
    <G>
      <Circle cx={sun[0]} cy={sun[1]} r={30} fill={tint.halo} />
      <Circle cx={sun[0]} cy={sun[1]} r={17} fill={COLOURS.sun} />
      <Path
        d="M-40 96C0 60 40 66 84 92C120 110 150 90 184 78C220 66 250 80 280 92V180H-40Z"
        fill={tint.detail}
        opacity={0.6}
      />
      <Path
        d="M-40 118C10 100 60 108 110 118C170 128 220 100 280 110V180H-40Z"
        fill={tint.ground}
      />
    </G>
  );
}
