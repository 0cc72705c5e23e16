import Target from 'lucide-react-native/icons/target';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {CategoryTile} from '../../../components/CategoryTile';
import {IconTile} from '../../../components/IconTile';
import {ListRow} from '../../../components/ListRow';
import {useCategory} from '../../../hooks/categories/useCategories';
import type {GoalContent} from '../../../hooks/goals/goalForm';
import {joinDetails} from '../../../utils/formatting';

interface GoalRowProps {
  goal: GoalContent;
  onPress: () => void;
}

export function GoalRow({goal, onPress}: GoalRowProps): ReactElement {
  const {t} = useTranslation('goals');
  const category = useCategory(goal.categoryId);
  const details = joinDetails([
    category?.archived
      ? t('list.archivedCategory', {name: category.name})
      : category?.name,
    goal.targetMinutesPerDay !== null &&
      t('list.minutesPerDay', {minutes: goal.targetMinutesPerDay}),
  ]);

  return (
    <ListRow
      leading={
        category ? (
          <CategoryTile category={category} />
        ) : (
          <IconTile icon={Target} />
        )
      }
      title={goal.text}
      subtitle={details || undefined}
      onPress={onPress}
    />
  );
}
