import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Card} from '../../../components/Card';
import {IconTile} from '../../../components/IconTile';
import {ListRow} from '../../../components/ListRow';
import {TextButton} from '../../../components/TextButton';
import {getGoalMinutes} from '../../../guidance';
import {useDiaryRange} from '../../../hooks/entries/useDiaryRange';
import {useGoals} from '../../../hooks/goals/useGoals';
import {GoalProgressRow} from './GoalProgressRow';

export function GoalsCard({today}: {today: string}): ReactElement {
  const {t} = useTranslation('today');
  const navigation = useNavigation();
  const goals = useGoals();
  const {diary} = useDiaryRange(today, today);
  const hasGoals = goals.length > 0;
  const openGoals = (): void => navigation.navigate('Goals');

  return (
    <Card
      title={t('goals.title')}
      action={
        hasGoals && <TextButton label={t('goals.edit')} onPress={openGoals} />
      }>
      <View className="-my-1.5">
        {goals.map(goal => (
          <GoalProgressRow
            key={goal.id}
            goal={goal}
            minutes={getGoalMinutes(diary, goal, today)}
          />
        ))}
        {!hasGoals && (
          <ListRow
            leading={<IconTile icon={Plus} />}
            title={t('goals.add')}
            subtitle={t('goals.addHint')}
            onPress={openGoals}
          />
        )}
      </View>
    </Card>
  );
}
