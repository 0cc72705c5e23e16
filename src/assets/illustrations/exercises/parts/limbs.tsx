import type {ReactElement} from 'react';
import {G, Path, Rect} from 'react-native-svg';

import {
  createTransform,
  getAngle,
  interpolatePoint,
  type Point,
} from '../geometry';
import {COLOURS} from '../palette';
import {Limb, Stroke} from './shapes';

export interface ArmPose {
  elbow: Point;
  wrist: Point;
  handShape?: keyof typeof FINGER_PATHS;
}

const FINGER_PATHS = {
  relaxed:
    'M5 -2.3L10 -2.7M5 -0.8L11 -0.9M5 0.8L10.6 0.9M5 2.3L9.3 2.7M2.5 -2L6 -5',
  spread:
    'M5 -2.2L10.3 -3.9M5 -0.7L11.4 -1.1M5 0.8L11 1.7M5 2.2L9.4 4.3M2.5 -2L5 -6',
  fist: 'M5 -2.7H7.4M5 -0.9H7.9M5 0.9H7.7M5 2.7H7.1M2 -2.4L4.5 -4L6 -3.5',
};

interface ArmProps extends ArmPose {
  shoulder: Point;
  sleeve: string;
  skin: string;
}

export function Arm({
  shoulder,
  elbow,
  wrist,
  handShape = 'relaxed',
  sleeve,
  skin,
}: ArmProps): ReactElement {
  const cuff = interpolatePoint(elbow, wrist, 0.6);
  return (
    <G>
      <Limb
        joints={[
          [...elbow, 3.6],
          [...wrist, 2.4],
        ]}
        fill={skin}
      />
      <G transform={createTransform(wrist, getAngle(elbow, wrist))}>
        <Rect y={-3.3} width={7.5} height={6.6} rx={2.8} fill={skin} />
        <Stroke d={FINGER_PATHS[handShape]} colour={skin} width={1.9} />
      </G>
      <Limb
        joints={[
          [...shoulder, 5.6],
          [...elbow, 4.6],
          [...cuff, 3.9],
        ]}
        fill={sleeve}
      />
      <G transform={createTransform(cuff, getAngle(elbow, wrist))}>
        <Rect y={-3.9} width={4.4} height={7.8} rx={1.2} fill={sleeve} />
      </G>
    </G>
  );
}

export interface LegPose {
  knee: Point;
  ankle: Point;
  /** 0 is flat on the floor; a positive angle lifts the heel. */
  footAngle?: number;
}

/** The ankle is at the origin, 7 units above the underside of the sole. */
export function ProfileShoe(): ReactElement {
  return (
    <G>
      <Path
        d="M-5 -1H4C6 2 14 1.5 14.5 6H-5.5Z"
        fill={COLOURS.shoe}
        stroke={COLOURS.sole}
        strokeWidth={0.6}
      />
      <Stroke d="M-5 6.2H14" colour={COLOURS.sole} width={1.8} />
    </G>
  );
}

interface LegProps extends LegPose {
  hip: Point;
  trousers: string;
}

export function ProfileLeg({
  hip,
  knee,
  ankle,
  footAngle = 0,
  trousers,
}: LegProps): ReactElement {
  const hem = interpolatePoint(knee, ankle, 0.92);
  return (
    <G>
      <G transform={createTransform(ankle, footAngle)}>
        <ProfileShoe />
      </G>
      <Limb
        joints={[
          [...hip, 10.5],
          [...knee, 7],
          [...hem, 4.7],
        ]}
        fill={trousers}
      />
    </G>
  );
}

export function FrontLeg({hip, knee, ankle, trousers}: LegProps): ReactElement {
  return (
    <G>
      <G transform={createTransform(ankle)}>
        <Path
          d="M-6 8.5C-6 -2 6 -2 6 8.5Z"
          fill={COLOURS.shoe}
          stroke={COLOURS.sole}
          strokeWidth={0.6}
        />
        <Stroke d="M-5.5 8.8H5.5" colour={COLOURS.sole} width={1.8} />
      </G>
      <Limb
        joints={[
          [...hip, 8.2],
          [...knee, 6.6],
          [...ankle, 4.5],
        ]}
        fill={trousers}
      />
    </G>
  );
}
