import type {Goal} from '../../types/records';

export function getNextOrder(goals: readonly Goal[]): number {
  return Math.max(-1, ...goals.map(goal => goal.order)) + 1;
}

/**
 * Returns the goals whose `order` changes when the goal at `fromIndex` moves to `toIndex`.
 * Renumbers the whole list, because goals created on different devices can have equal `order`.
 */
export function moveGoal(
  goals: readonly Goal[],
  fromIndex: number,
  toIndex: number,
): Goal[] {
  const reorderedGoals = [...goals];
  const movedGoals = reorderedGoals.splice(fromIndex, 1);
  reorderedGoals.splice(toIndex, 0, ...movedGoals);
  return reorderedGoals.flatMap((goal, order) =>
    goal.order === order ? [] : [{...goal, order}],
  );
}
