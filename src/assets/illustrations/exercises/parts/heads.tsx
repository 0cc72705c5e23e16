import type {ReactElement} from 'react';
import {Circle, G, Path} from 'react-native-svg';

import {COLOURS, type HairStyle, type Person} from '../palette';
import {Stroke} from './shapes';

const PROFILE_HAIR: Record<HairStyle, string> = {
  short:
    'M10.5 -6.5C13.5 -11 8 -15.5 0 -14.5C-9 -14.5 -14 -8 -12.5 0C-12 4 -10 7 -8 8L-5.5 4C-7 0 -3 -2.5 -0.5 1C1.5 -1 2 -4 2 -7C5 -6 8 -6 10.5 -6.5Z',
  bun: 'M10.5 -5.5C10.5 -11 6 -14.5 0 -14.5C-9 -14.5 -14 -8 -12.5 0C-12 4 -10 7 -8 8L-5.5 4C-7 0 -3 -2.5 -1 0.5C3 -1 5 -4 6 -7.5Q8 -6 10.5 -5.5ZM-13 -15a5.5 5.5 0 1 0 11 0a5.5 5.5 0 1 0 -11 0Z',
  bob: 'M11.3 -5C11 -12 6 -15 -1 -15C-10 -15 -14.5 -8 -14.5 1C-14.5 7 -15.5 10 -13.5 12.5C-10 15 -3 14.5 -0.5 12.5C1 8 0.5 0 3.5 -6C6 -4.5 9 -4.5 11.3 -5Z',
  curly:
    'M9.5 -6.5A4.5 4.5 0 0 0 8 -14A6 6 0 0 0 -1.5 -16.5A6 6 0 0 0 -11 -12.5A6 6 0 0 0 -14.5 -3A5.5 5.5 0 0 0 -11.5 6A4 4 0 0 0 -5.5 4.5C-7 0 -3 -2.5 -0.5 0.5A4 4 0 0 0 2.5 -5.5A5 5 0 0 0 9.5 -6.5Z',
};

const FRONT_HAIR: Record<HairStyle, {back: string; fringe: string}> = {
  short: {
    back: 'M-11.5 0C-14 -10 -9 -15 -3 -15C3 -17.5 14 -14 11.5 0Z',
    fringe:
      'M-11 -0.5C-12.5 -10 -7 -14 0 -14C7 -14 12.5 -10 11 -0.5Q9 -3 8 -7.5C3 -5.5 -3 -6 -7.5 -8Q-9 -3 -11 -0.5Z',
  },
  bun: {
    back: 'M-12 1C-14 -10 -7 -15 0 -15C7 -15 14 -10 12 1ZM-5.5 -16.5a5.5 5.5 0 1 1 11 0a5.5 5.5 0 1 1 -11 0Z',
    fringe:
      'M-11.3 0C-12.5 -9 -7 -14 0 -14C7 -14 12.5 -9 11.3 0C8 -2 3 -5 1.5 -8.5C-1 -5 -7 -2 -11.3 0Z',
  },
  bob: {
    back: 'M-14 12C-16 8 -14.5 4 -14.5 -1C-14.5 -10 -8 -15.5 0 -15.5C8 -15.5 14.5 -10 14.5 -1C14.5 4 16 8 14 12Q10 15 3 14V8H-3V14Q-10 15 -14 12Z',
    fringe:
      'M-10.3 6H-14C-15 -8 -8 -14 0 -14C8 -14 15 -8 14 6H10.3C10.5 0 7 -4 5 -8C1 -4 -5 -3 -10 -2.5Z',
  },
  curly: {
    back: 'M-11 6A5.5 5.5 0 0 1 -15 -3A6 6 0 0 1 -11 -13A6.5 6.5 0 0 1 0 -17A6.5 6.5 0 0 1 11 -13A6 6 0 0 1 15 -3A5.5 5.5 0 0 1 11 6Z',
    fringe:
      'M-11.5 -1C-13 -10 -7 -14 0 -14C7 -14 13 -10 11.5 -1A4.5 4.5 0 0 1 7.5 -6.5A5 5 0 0 1 0 -8A5 5 0 0 1 -7.5 -6.5A4.5 4.5 0 0 1 -11.5 -1Z',
  },
};

export interface HeadProps {
  person: Person;
  hasOpenEyes?: boolean;
}

function Eye({
  x,
  y,
  isOpen,
}: {
  x: number;
  y: number;
  isOpen: boolean;
}): ReactElement {
  return isOpen ? (
    <Circle cx={x} cy={y} r={1.1} fill={COLOURS.ink} />
  ) : (
    <Stroke
      d={`M${x - 1.9} ${y}q1.9 1.8 3.8 0`}
      colour={COLOURS.ink}
      width={0.8}
    />
  );
}

/** Centred on the origin and facing right. */
export function ProfileHead({
  person,
  hasOpenEyes = false,
}: HeadProps): ReactElement {
  const [skin, skinShade] = person.skin;
  return (
    <G>
      <Path
        d="M-11 0C-11 -8 -6 -12.5 0 -12.5C7 -12.5 11 -8 11 -2L13.2 2.2Q13.7 3.6 11.2 4.2C11 9.5 8.5 12.5 4 12.5C-4 12.5 -11 8 -11 0Z"
        fill={skin}
      />
      <Circle cx={-3.2} cy={2.2} r={1.6} fill={skinShade} />
      <Circle cx={4.2} cy={4.4} r={2.2} fill={COLOURS.blush} opacity={0.3} />
      <Eye x={6.8} y={-0.6} isOpen={hasOpenEyes} />
      <Stroke d="M7.3 6.8q1.4 1.2 3 0.6" colour={COLOURS.ink} width={0.8} />
      <Path d={PROFILE_HAIR[person.hairStyle]} fill={person.hair} />
    </G>
  );
}

/** Centred on the origin. */
export function FrontHead({
  person,
  hasOpenEyes = false,
}: HeadProps): ReactElement {
  const [skin, skinShade] = person.skin;
  const {back, fringe} = FRONT_HAIR[person.hairStyle];
  return (
    <G>
      <Path d={back} fill={person.hair} />
      <Circle cx={-11} cy={2} r={2.3} fill={skinShade} />
      <Circle cx={11} cy={2} r={2.3} fill={skinShade} />
      <Path
        d="M-11 -1C-11 -9 -6 -12.5 0 -12.5C6 -12.5 11 -9 11 -1C11 8 6 12.8 0 12.8C-6 12.8 -11 8 -11 -1Z"
        fill={skin}
      />
      {[-1, 1].map(side => (
        <G key={side}>
          <Circle
            cx={side * 6.5}
            cy={5.2}
            r={2.1}
            fill={COLOURS.blush}
            opacity={0.3}
          />
          <Eye x={side * 4.5} y={1} isOpen={hasOpenEyes} />
        </G>
      ))}
      <Stroke d="M-1 4.6q1 0.9 2 0" colour={skinShade} width={0.9} />
      <Stroke d="M-2.5 7.4q2.5 2.1 5 0" colour={COLOURS.ink} width={0.8} />
      <Path d={fringe} fill={person.hair} />
    </G>
  );
}
