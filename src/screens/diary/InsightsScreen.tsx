import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Screen} from '../../components/Screen';
import {
  EFFECT_HISTORY_DAY_COUNT,
  type EffectClassification,
  rankEffects,
} from '../../guidance';
import {useCategoriesById} from '../../hooks/categories/useCategories';
import {useEffects} from '../../hooks/guidance/useEffects';
import {EffectList} from './insights/EffectList';

const GROUP_ORDER: readonly EffectClassification[] = [
  'trigger',
  'reliever',
  'inconclusive',
  'neutral',
  'insufficientData',
];

export function InsightsScreen(): ReactElement {
  const {t} = useTranslation('diary');
  const navigation = useNavigation();
  const categoriesById = useCategoriesById();
  // An archived category cannot be logged, so it will never get enough samples.
  const effects = useEffects().filter(
    effect =>
      effect.effectPerHour !== null ||
      !categoriesById[effect.categoryId]?.archived,
  );
  const groups = GROUP_ORDER.map(classification => ({
    classification,
    members: rankEffects(effects, classification),
  })).filter(group => group.members.length > 0);

  return (
    <Screen
      title={t('insights.title')}
      subtitle={t('insights.period', {dayCount: EFFECT_HISTORY_DAY_COUNT})}
      onBack={navigation.goBack}>
      {groups.map(({classification, members}) => (
        <Card
          key={classification}
          title={t(`insights.groups.${classification}.title`)}
          subtitle={t(`insights.groups.${classification}.subtitle`)}>
          <EffectList effects={members} />
        </Card>
      ))}
      <Card title={t('insights.methodTitle')}>
        <AppText variant="secondary" color="textSecondary">
          {t('insights.method')}
        </AppText>
      </Card>
    </Screen>
  );
}
