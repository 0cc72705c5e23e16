import compact from 'lodash/compact';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {CategoryTile} from '../../../components/CategoryTile';
import {EffectBadge} from '../../../components/EffectBadge';
import {ListRow} from '../../../components/ListRow';
import type {EffectClassification} from '../../../guidance';
import {useCategory} from '../../../hooks/categories/useCategories';
import {useTimeFormatter} from '../../../hooks/formatting/useTimeFormatter';
import {useAppTheme} from '../../../themes/appTheme';
import type {Category, PlanBlock} from '../../../types/records';
import {parseTime} from '../../../utils/dates';
import {joinDetails} from '../../../utils/formatting';
import {DoneCheckbox} from './DoneCheckbox';

export interface BlockDetails {
  block: PlanBlock;
  category: Category;
  classification: EffectClassification;
}

interface BlockRowProps extends BlockDetails {
  onOpen: () => void;
  onComplete: () => void;
}

/** Lower-cases a capitalised name for use in a sentence; an acronym keeps its case. */
function lowerInitial(name: string): string {
  return name.replace(/^.(?=[a-z])/, initial => initial.toLowerCase());
}

export function BlockRow({
  block: {start, durationMin, status, reason},
  category,
  classification,
  onOpen,
  onComplete,
}: BlockRowProps): ReactElement {
  const {t} = useTranslation(['today', 'common']);
  const {colors} = useAppTheme();
  const time = useTimeFormatter()(parseTime(start));
  const reasonCategory = useCategory(reason?.categoryId ?? null);
  const isSkipped = status === 'skipped';
  const hasBadge =
    !isSkipped &&
    (classification === 'trigger' || classification === 'reliever');

  const reasonText =
    reason &&
    t(`block.reasons.${reason.kind}`, {
      minutes: reason.minutes,
      category: reasonCategory && lowerInitial(reasonCategory.name),
    });
  const details = [
    time,
    t('common:minutesShort', {count: durationMin}),
    status === 'planned' ? reasonText : t(`block.statuses.${status}`),
  ];
  const spokenDetails = compact([
    category.name,
    hasBadge && t(`common:effects.${classification}`),
    ...details,
  ]).join(', ');

  return (
    <ListRow
      leading={
        <CategoryTile
          category={
            isSkipped ? {...category, colour: colors.outline} : category
          }
        />
      }
      title={category.name}
      color={isSkipped ? 'textSecondary' : 'text'}
      badge={hasBadge && <EffectBadge classification={classification} />}
      subtitle={joinDetails(details)}
      accessibilityLabel={t('block.adjust', {details: spokenDetails})}
      onPress={onOpen}
      trailing={
        isSkipped ? undefined : (
          <DoneCheckbox
            label={t('block.checkbox', {name: category.name, time})}
            isDone={status === 'done'}
            onPress={onComplete}
          />
        )
      }
    />
  );
}
