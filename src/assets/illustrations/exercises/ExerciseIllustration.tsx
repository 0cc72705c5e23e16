import {type ComponentType, memo} from 'react';
import Svg, {Rect} from 'react-native-svg';

import {type SceneProps, TINTS} from './palette';
import {HeelRaisesScene, SitToStandScene} from './scenes/chairScenes';
import {FiveSensesScene} from './scenes/FiveSensesScene';
import {KneeRollsScene, PelvicTiltScene} from './scenes/floorScenes';
import {HandGlidesScene} from './scenes/HandGlidesScene';
import {
  MindfulnessScene,
  RehabScene,
  RelaxationScene,
} from './scenes/kindScenes';
import {
  BodyScanScene,
  BreathingSpaceScene,
  KindnessPauseScene,
} from './scenes/mindfulnessScenes';
import {NeckTurnScene} from './scenes/NeckTurnScene';
import {
  CalmPlaceScene,
  MindfulWalkingScene,
  ThoughtsOnLeavesScene,
} from './scenes/outdoorScenes';
import {
  BellyBreathingScene,
  EvenBreathingScene,
  SoftenFromTheFeetScene,
  TenseAndReleaseScene,
  WarmAndHeavyScene,
} from './scenes/relaxationScenes';

type Illustration = readonly [ComponentType<SceneProps>, keyof typeof TINTS];

const ILLUSTRATIONS_BY_ID = new Map<string, Illustration>([
  ['knee-rolls', [KneeRollsScene, 'sky']],
  ['pelvic-tilt', [PelvicTiltScene, 'lilac']],
  ['sit-to-stand', [SitToStandScene, 'peach']],
  ['heel-raises', [HeelRaisesScene, 'mint']],
  ['neck-turn', [NeckTurnScene, 'lilac']],
  ['hand-glides', [HandGlidesScene, 'sky']],
  ['belly-breathing', [BellyBreathingScene, 'mint']],
  ['even-breathing', [EvenBreathingScene, 'sky']],
  ['tense-and-release', [TenseAndReleaseScene, 'lilac']],
  ['calm-place', [CalmPlaceScene, 'peach']],
  ['warm-and-heavy', [WarmAndHeavyScene, 'lilac']],
  ['soften-from-the-feet', [SoftenFromTheFeetScene, 'mint']],
  ['body-scan', [BodyScanScene, 'lilac']],
  ['breathing-space', [BreathingSpaceScene, 'sky']],
  ['five-senses', [FiveSensesScene, 'mint']],
  ['kindness-pause', [KindnessPauseScene, 'peach']],
  ['thoughts-on-leaves', [ThoughtsOnLeavesScene, 'mint']],
  ['mindful-walking', [MindfulWalkingScene, 'sky']],
]);

/** These show no body position, so they cannot contradict an exercise's steps. */
const ILLUSTRATIONS_BY_KIND = {
  rehab: [RehabScene, 'sky'],
  relaxation: [RelaxationScene, 'lilac'],
  mindfulness: [MindfulnessScene, 'mint'],
} satisfies Record<string, Illustration>;

interface ExerciseIllustrationProps {
  exerciseId: string;
  kind: keyof typeof ILLUSTRATIONS_BY_KIND;
  isDark: boolean;
}

export const MIN_ASPECT_RATIO = 5 / 4;
export const MAX_ASPECT_RATIO = 16 / 9;

/** Fills its parent. Outside MIN_ASPECT_RATIO to MAX_ASPECT_RATIO, the figure is cropped. */
export const ExerciseIllustration = memo(
  ({exerciseId, kind, isDark}: ExerciseIllustrationProps) => {
    const [Scene, tintName] =
      ILLUSTRATIONS_BY_ID.get(exerciseId) ?? ILLUSTRATIONS_BY_KIND[kind];
    const tint = TINTS[tintName][isDark ? 'dark' : 'light'];
    return (
      <Svg
        width="100%"
        height="100%"
        viewBox="-40 0 320 180"
        preserveAspectRatio="xMidYMid slice">
        <Rect x={-40} width={320} height={180} fill={tint.background} />
        <Scene tint={tint} />
      </Svg>
    );
  },
);
