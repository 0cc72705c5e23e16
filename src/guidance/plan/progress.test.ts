import {categories, rest, walking} from '../../../test/diary/categories';
import {buildPlanBlock} from '../../../test/factories';
import {getPlanProgress, isBelowActivityFloor} from './progress';

test('getPlanProgress counts neither rest nor skipped blocks', () => {
  const blocks = [
    buildPlanBlock({categoryId: walking.id, durationMin: 10, status: 'done'}),
    buildPlanBlock({categoryId: walking.id, durationMin: 20}),
    buildPlanBlock({categoryId: walking.id, status: 'skipped'}),
    buildPlanBlock({categoryId: rest.id, status: 'done'}),
  ];
  expect(getPlanProgress(blocks, categories)).toEqual({
    doneMinutes: 10,
    totalMinutes: 30,
  });
});

test.each([
  [44, 50, true],
  [45, 50, false],
  [45, 50.5, true],
])(
  'isBelowActivityFloor with %i minutes and a baseline mean of %d is %s',
  (durationMin, baselineMean, expected) => {
    const blocks = [buildPlanBlock({categoryId: walking.id, durationMin})];
    expect(isBelowActivityFloor(blocks, categories, baselineMean)).toBe(
      expected,
    );
  },
);
