import {useNavigation} from '@react-navigation/native';
import {screen} from '@testing-library/react-native';

import {Button} from '../src/components/Button';
import {useGoals} from '../src/hooks/goals/useGoals';
import {buildGoal} from './factories';
import {pressButton} from './interactions';
import {renderApp, renderScreen} from './render';

const records = {goals: [buildGoal({text: 'Swim'})]};

function FirstGoalButton() {
  const navigation = useNavigation();
  const [goal] = useGoals();
  return (
    <Button label={goal.text} onPress={() => navigation.navigate('Goals')} />
  );
}

test('renderApp opens Today', async () => {
  await renderApp();

  expect(screen.getByRole('button', {name: 'Today'})).toBeSelected();
});

test('renderScreen loads the records before the first render', async () => {
  await renderScreen(FirstGoalButton, {records});

  expect(screen.getByRole('button', {name: 'Swim'})).toBeOnTheScreen();
});

test('renderScreen records navigation actions', async () => {
  const {navigationActions} = await renderScreen(FirstGoalButton, {records});

  await pressButton('Swim');

  expect(navigationActions).toMatchObject([{payload: {name: 'Goals'}}]);
});
