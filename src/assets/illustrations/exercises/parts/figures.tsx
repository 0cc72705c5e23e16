import type {ReactElement} from 'react';
import {G, Path} from 'react-native-svg';

import {createTransform, getAngle, type Point} from '../geometry';
import {FrontHead, type HeadProps, ProfileHead} from './heads';
import {Arm, type ArmPose, FrontLeg, type LegPose, ProfileLeg} from './limbs';
import {Limb} from './shapes';

export interface ProfilePose {
  /** About 36 units from `hip`. */
  shoulder: Point;
  hip: Point;
  headAngle?: number;
  nearArm: ArmPose;
  farArm?: ArmPose;
  nearLeg: LegPose;
  farLeg: LegPose;
}

/** A whole figure that faces right, or upwards when it lies with its head on the left. */
export function ProfileFigure({
  pose,
  ...head
}: HeadProps & {pose: ProfilePose}): ReactElement {
  const {shoulder, hip, headAngle, nearArm, farArm, nearLeg, farLeg} = pose;
  const [skin, skinShade] = head.person.skin;
  const [top, topShade] = head.person.top;
  const [trousers, trousersShade] = head.person.trousers;
  return (
    <G>
      {farArm && (
        <Arm
          {...farArm}
          shoulder={shoulder}
          sleeve={topShade}
          skin={skinShade}
        />
      )}
      <ProfileLeg {...farLeg} hip={hip} trousers={trousersShade} />
      <ProfileLeg {...nearLeg} hip={hip} trousers={trousers} />
      <G transform={createTransform(hip, getAngle(hip, shoulder) + 90)}>
        <Limb
          joints={[
            [0, -40, 4.4],
            [1, -52, 4],
          ]}
          fill={skinShade}
        />
        <Path
          d="M-11.3 -2C-11 -9 -8.5 -13 -10 -22C-12.5 -34 -9 -43.5 -3 -44L4 -42.5C9 -39 12.5 -32 12 -23C11.5 -16 12.5 -9 12 -4Q0 1 -11.3 -2Z"
          fill={top}
        />
        <G transform={createTransform([2, -56], headAngle)}>
          <ProfileHead {...head} />
        </G>
      </G>
      <Arm {...nearArm} shoulder={shoulder} sleeve={topShade} skin={skin} />
    </G>
  );
}

interface FrontFigureProps extends HeadProps {
  /** Position of the base of the neck, which is the origin of the poses. */
  at: Point;
  scale?: number;
  /** Poses describe the side on the viewer's left; the other side is mirrored. */
  arm: ArmPose;
  mirroredArm?: ArmPose;
  leg?: LegPose;
}

const MIRROR_TRANSFORM = 'scale(-1 1)';

export function FrontFigure({
  at,
  scale,
  arm,
  mirroredArm = arm,
  leg,
  ...head
}: FrontFigureProps): ReactElement {
  const [skin, skinShade] = head.person.skin;
  const [top, topShade] = head.person.top;
  const [trousers] = head.person.trousers;
  const legElement = leg && (
    <FrontLeg {...leg} hip={[-7, 44]} trousers={trousers} />
  );
  return (
    <G transform={createTransform(at, 0, scale)}>
      {legElement}
      <G transform={MIRROR_TRANSFORM}>{legElement}</G>
      <Path
        d="M-5 -1C-10 0.5 -17 1.5 -17 8C-15 20 -14 28 -15.5 43Q0 47 15.5 43C14 28 15 20 17 8C17 1.5 10 0.5 5 -1Z"
        fill={top}
      />
      <Path d="M-6.5 -0.7C-6 7.5 6 7.5 6.5 -0.7L4 -1.5H-4Z" fill={topShade} />
      <Limb
        joints={[
          [0, -9, 4],
          [0, -1, 4.4],
        ]}
        fill={skinShade}
      />
      <G transform={createTransform([0, -16])}>
        <FrontHead {...head} />
      </G>
      <Arm {...arm} shoulder={[-13, 7.3]} sleeve={topShade} skin={skin} />
      <G transform={MIRROR_TRANSFORM}>
        <Arm
          {...mirroredArm}
          shoulder={[-13, 7.3]}
          sleeve={topShade}
          skin={skin}
        />
      </G>
    </G>
  );
}
