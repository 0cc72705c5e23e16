import Check from 'lucide-react-native/icons/check';
import Target from 'lucide-react-native/icons/target';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {IconTile} from '../../../components/IconTile';
import {ListRow} from '../../../components/ListRow';
import {ProgressRing} from '../../../components/ProgressRing';
import {useCategory} from '../../../hooks/categories/useCategories';
import {useAppTheme} from '../../../themes/appTheme';
import type {Goal} from '../../../types/records';
import {joinDetails} from '../../../utils/formatting';

interface GoalProgressRowProps {
  goal: Goal;
  /** Minutes logged today in the goal's category. */
  minutes: number;
}

export function GoalProgressRow({
  goal: {text, categoryId, targetMinutesPerDay: target},
  minutes,
}: GoalProgressRowProps): ReactElement {
  const {t} = useTranslation('today');
  const {colors} = useAppTheme();
  const isArchived = useCategory(categoryId)?.archived;

  if (categoryId === null || target === null || isArchived) {
    const details = joinDetails([
      categoryId !== null && t('goals.minutesToday', {count: minutes}),
      target !== null && t('goals.target', {count: target}),
    ]);
    return (
      <ListRow
        leading={<IconTile icon={Target} />}
        title={text}
        subtitle={isArchived ? t('goals.archived') : details || undefined}
      />
    );
  }

  const isReached = minutes >= target;
  const Icon = isReached ? Check : Target;
  return (
    <ListRow
      leading={
        <ProgressRing fraction={minutes / target} diameter={44} strokeWidth={6}>
          <Icon size={18} color={colors.primary} />
        </ProgressRing>
      }
      title={text}
      subtitle={
        isReached
          ? t('goals.reached', {count: minutes})
          : t('goals.progress', {minutes, count: target})
      }
    />
  );
}
