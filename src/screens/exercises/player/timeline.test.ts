import {buildExercise} from '../../../../test/exercises/library';
import {getBreathPhase, getTimelinePosition} from './timeline';

test.each([
  [0, 0, 10],
  [9.5, 0, 0.5],
  [10, 1, 60],
  [70, 2, 170],
  [240, 2, 0],
])(
  'at %d s of steps lasting 10, 60 and 170 s, step %d has %d s left',
  (elapsedSec, stepIndex, stepRemainingSec) => {
    expect(
      getTimelinePosition(buildExercise().stepTimings, elapsedSec),
    ).toMatchObject({stepIndex, stepRemainingSec});
  },
);

test.each([
  [0, 'inhale', 1, 0],
  [2, 'inhale', 3, 0.5],
  [4, 'exhale', 1, 1],
  [7, 'exhale', 4, 0.5],
  [10, 'inhale', 1, 0],
])(
  'at %d s of a 4 s in, 6 s out pace, the phase is %s, count %d',
  (elapsedSec, direction, count, expansion) => {
    expect(getBreathPhase({inhaleSec: 4, exhaleSec: 6}, elapsedSec)).toEqual({
      direction,
      count,
      expansion: expect.closeTo(expansion),
    });
  },
);
