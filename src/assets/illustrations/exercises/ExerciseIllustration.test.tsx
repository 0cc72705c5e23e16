import {render} from '@testing-library/react-native';

import bundledRecords from '../../../../server/evenday/exercises/content/exercises.json';
import {ExerciseIllustration} from './ExerciseIllustration';

test('each bundled exercise has an illustration that differs from the others and the fallback', async () => {
  const exerciseIds = [...bundledRecords.map(({id}) => id), 'added-later'];
  const trees = new Set();

  for (const exerciseId of exerciseIds) {
    const view = await render(
      <ExerciseIllustration
        exerciseId={exerciseId}
        kind="rehab"
        isDark={false}
      />,
    );
    trees.add(JSON.stringify(view.toJSON()));
  }

  expect(trees.size).toBe(exerciseIds.length);
});
