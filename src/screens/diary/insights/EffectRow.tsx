import {useNavigation} from '@react-navigation/native';
import compact from 'lodash/compact';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {CategoryTile} from '../../../components/CategoryTile';
import {ListRow} from '../../../components/ListRow';
import {type Effect, isConclusive} from '../../../guidance';
import {useCategory} from '../../../hooks/categories/useCategories';
import {ClassificationBadge} from './ClassificationBadge';
import {describeEffect, getInconclusiveReason} from './describeEffect';

export function EffectRow({effect}: {effect: Effect}): ReactElement | null {
  const {t} = useTranslation('diary');
  const navigation = useNavigation();
  const {categoryId, classification} = effect;
  const category = useCategory(categoryId);
  const confounder = useCategory(effect.confounderCategoryId ?? null);
  if (!category) {
    return null;
  }

  const details = compact([
    describeEffect(effect, t),
    classification === 'inconclusive' &&
      t(`effect.reasons.${getInconclusiveReason(effect, category)}`, {
        confounder: confounder?.name,
      }),
  ]);
  return (
    <ListRow
      title={category.name}
      subtitle={details.join('\n')}
      accessibilityLabel={compact([
        category.name,
        isConclusive(effect) && t(`classifications.${classification}`),
        ...details,
      ]).join(', ')}
      leading={<CategoryTile category={category} />}
      badge={
        isConclusive(effect) && (
          <ClassificationBadge classification={classification} />
        )
      }
      onPress={() => navigation.navigate('InsightEvidence', {categoryId})}
    />
  );
}
