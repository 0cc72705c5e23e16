import type {ReactElement, ReactNode} from 'react';
import {Circle, G, Path} from 'react-native-svg';

import {
  createLimbPath,
  createTransform,
  getAngle,
  type Joint,
  type Point,
} from '../geometry';
import type {SceneProps} from '../palette';

/** A rounded shape that tapers from each joint to the next. */
export function Limb({
  joints,
  fill,
}: {
  joints: readonly Joint[];
  fill: string;
}): ReactElement {
  return <Path d={createLimbPath(joints)} fill={fill} />;
}

interface StrokeProps {
  d: string;
  colour: string;
  width?: number;
  opacity?: number;
}

export function Stroke({
  d,
  colour,
  width = 2.5,
  opacity,
}: StrokeProps): ReactElement {
  return (
    <Path
      d={d}
      fill="none"
      stroke={colour}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
      opacity={opacity}
    />
  );
}

interface ArrowProps {
  from: Point;
  to: Point;
  /** Control point of a quadratic curve; the arrow is straight without it. */
  via?: Point;
  isTwoWay?: boolean;
  colour: string;
}

const ARROWHEAD_PATH = 'M-4.5 -4.5L0 0L-4.5 4.5';

export function Arrow({
  from,
  to,
  via,
  isTwoWay = false,
  colour,
}: ArrowProps): ReactElement {
  return (
    <G>
      <Stroke d={`M${from} Q${via ?? from} ${to}`} colour={colour} width={3} />
      <G transform={createTransform(to, getAngle(via ?? from, to))}>
        <Stroke d={ARROWHEAD_PATH} colour={colour} width={3} />
      </G>
      {isTwoWay && (
        <G transform={createTransform(from, getAngle(via ?? to, from))}>
          <Stroke d={ARROWHEAD_PATH} colour={colour} width={3} />
        </G>
      )}
    </G>
  );
}

interface InsetProps extends SceneProps {
  at: Point;
  radius: number;
  children: ReactNode;
}

/** A round close-up whose `children` are drawn relative to its centre. */
export function Inset({tint, at, radius, children}: InsetProps): ReactElement {
  return (
    <G transform={createTransform(at)}>
      <Circle
        r={radius}
        fill={tint.inset}
        stroke={tint.detail}
        strokeWidth={1.5}
      />
      {children}
    </G>
  );
}
