import Info from 'lucide-react-native/icons/info';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {CategoryTile} from '../../../components/CategoryTile';
import {Notice} from '../../../components/Notice';
import type {Effect} from '../../../guidance';
import {useCategory} from '../../../hooks/categories/useCategories';
import type {Category} from '../../../types/records';
import {formatEffect} from '../../shared/formatPain';
import {FigureTiles} from '../components/FigureTiles';
import {ClassificationBadge} from './ClassificationBadge';
import {getInconclusiveReason} from './describeEffect';
import {EvidenceChart} from './EvidenceChart';
import {MissingSamplesCard} from './MissingSamplesCard';

interface EvidenceCardsProps {
  effect: Effect;
  category: Category;
}

export function EvidenceCards({
  effect,
  category,
}: EvidenceCardsProps): ReactElement {
  const {t} = useTranslation(['diary', 'common']);
  const confounder = useCategory(effect.confounderCategoryId ?? null);
  const {classification, evidence, effectPerHour, sampleCount} = effect;
  if (
    classification === 'insufficientData' ||
    !evidence ||
    effectPerHour === null
  ) {
    return <MissingSamplesCard sampleCount={sampleCount} />;
  }

  const direction = effectPerHour > 0 ? 'higher' : 'lower';
  const finding =
    classification === 'inconclusive' ? direction : classification;
  const meaning =
    classification === 'inconclusive'
      ? getInconclusiveReason(effect, category)
      : classification;
  const figures = [
    {label: t('evidence.sampleCount'), value: String(sampleCount)},
    {label: t('evidence.perHour'), value: formatEffect(effectPerHour)},
    {
      label: t('evidence.meanDuration'),
      value: t('common:minutesShort', {
        count: Math.round(evidence.meanDurationMin),
      }),
    },
  ];

  return (
    <>
      <Card>
        <View className="flex-row flex-wrap items-center gap-3">
          <CategoryTile category={category} />
          <ClassificationBadge classification={classification} />
        </View>
        <AppText variant="heading">{t(`evidence.findings.${finding}`)}</AppText>
        <EvidenceChart evidence={evidence} classification={classification} />
        <FigureTiles figures={figures} />
      </Card>
      <Card title={t('evidence.meaningTitle')}>
        <AppText>
          {t(`evidence.meanings.${meaning}`, {confounder: confounder?.name})}
        </AppText>
        <Notice icon={Info} message={t('insights.method')} />
      </Card>
    </>
  );
}
