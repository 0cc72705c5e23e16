import {
  type RouteProp,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {EFFECT_HISTORY_DAY_COUNT} from '../../guidance';
import {useCategory} from '../../hooks/categories/useCategories';
import {useEffects} from '../../hooks/guidance/useEffects';
import type {RootStackParamList} from '../../types/navigation';
import {EvidenceCards} from './insights/EvidenceCards';

export function InsightEvidenceScreen(): ReactElement {
  const {t} = useTranslation('diary');
  const navigation = useNavigation();
  const {categoryId} =
    useRoute<RouteProp<RootStackParamList, 'InsightEvidence'>>().params;
  const category = useCategory(categoryId);
  const effect = useEffects().find(
    candidate => candidate.categoryId === categoryId,
  );

  return (
    <Screen
      title={category?.name ?? t('insights.title')}
      subtitle={t('insights.period', {dayCount: EFFECT_HISTORY_DAY_COUNT})}
      onBack={navigation.goBack}>
      {effect && category ? (
        <EvidenceCards effect={effect} category={category} />
      ) : (
        <Card>
          <EmptyState illustration="diary" title={t('evidence.deleted')} />
        </Card>
      )}
    </Screen>
  );
}
