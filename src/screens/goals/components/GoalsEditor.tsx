import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Card} from '../../../components/Card';
import {useSheet} from '../../../components/sheet/useSheet';
import {MAX_GOAL_COUNT} from '../../../constants/limits';
import {useGoals} from '../../../hooks/goals/useGoals';
import {useGoalSuggestions} from '../useGoalSuggestions';
import {GoalListCard} from './GoalListCard';
import {GoalRow} from './GoalRow';
import {GoalSheet} from './GoalSheet';
import type {GoalSheetParams} from './GoalSheet';

export function GoalsEditor(): ReactElement {
  const {t} = useTranslation('goals');
  const goals = useGoals();
  const suggestions = useGoalSuggestions();
  const sheet = useSheet<GoalSheetParams>();

  return (
    <>
      <GoalListCard
        goals={goals}
        onAdd={() => sheet.open({})}
        onEdit={goal => sheet.open({goal})}
      />
      {goals.length < MAX_GOAL_COUNT && suggestions.length > 0 && (
        <Card title={t('suggestions.title')}>
          <View className="-my-1.5">
            {suggestions.map(suggestion => (
              <GoalRow
                key={suggestion.categoryId}
                goal={suggestion}
                onPress={() => sheet.open({suggestion})}
              />
            ))}
          </View>
        </Card>
      )}
      {sheet.params && <GoalSheet sheet={sheet} {...sheet.params} />}
    </>
  );
}
