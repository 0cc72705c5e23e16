import Info from 'lucide-react-native/icons/info';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {Notice} from '../../../components/Notice';
import {TextButton} from '../../../components/TextButton';
import {MAX_GOAL_COUNT} from '../../../constants/limits';
import type {Goal} from '../../../types/records';
import {GoalReorderList} from './GoalReorderList';
import {GoalRow} from './GoalRow';

interface GoalListCardProps {
  goals: readonly Goal[];
  onAdd: () => void;
  onEdit: (goal: Goal) => void;
}

export function GoalListCard({
  goals,
  onAdd,
  onEdit,
}: GoalListCardProps): ReactElement {
  const {t} = useTranslation(['goals', 'common']);
  const [isReordering, setIsReordering] = useState(false);
  const addButtonProps = {icon: Plus, label: t('list.add'), onPress: onAdd};

  if (goals.length === 0) {
    return (
      <Card>
        <EmptyState
          illustration="goal"
          title={t('empty.title')}
          message={t('empty.message')}>
          <Button {...addButtonProps} />
        </EmptyState>
      </Card>
    );
  }

  return (
    <Card
      title={t('list.title')}
      subtitle={t('list.count', {
        goalCount: goals.length,
        limit: MAX_GOAL_COUNT,
      })}
      action={
        (isReordering || goals.length > 1) && (
          <TextButton
            label={t(isReordering ? 'common:actions.done' : 'list.reorder')}
            onPress={() => setIsReordering(!isReordering)}
          />
        )
      }>
      {isReordering ? (
        <GoalReorderList goals={goals} />
      ) : (
        <View className="-mt-1">
          {goals.map(goal => (
            <GoalRow key={goal.id} goal={goal} onPress={() => onEdit(goal)} />
          ))}
        </View>
      )}
      {goals.length < MAX_GOAL_COUNT ? (
        <Button variant="tonal" {...addButtonProps} />
      ) : (
        <Notice
          icon={Info}
          message={t('limitReached', {limit: MAX_GOAL_COUNT})}
        />
      )}
    </Card>
  );
}
