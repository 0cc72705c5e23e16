import {buildGoal} from '../../../test/factories';
import {getNextOrder, moveGoal} from './goalOrder';

function buildGoals(orders: number[]) {
  return orders.map((order, index) => buildGoal({id: `goal-${index}`, order}));
}

test.each([
  [[], 0],
  [[0, 1], 2],
  [[0, 4], 5],
])('getNextOrder of %j is %i', (orders, expectedOrder) => {
  expect(getNextOrder(buildGoals(orders))).toBe(expectedOrder);
});

test('moveGoal returns only the goals whose order changes', () => {
  expect(moveGoal(buildGoals([0, 1, 2]), 2, 1)).toMatchObject([
    {id: 'goal-2', order: 1},
    {id: 'goal-1', order: 2},
  ]);
});

test('moveGoal separates goals that have equal order', () => {
  expect(moveGoal(buildGoals([0, 0]), 0, 1)).toMatchObject([
    {id: 'goal-0', order: 1},
  ]);
});
