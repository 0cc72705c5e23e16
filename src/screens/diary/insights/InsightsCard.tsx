import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {TextButton} from '../../../components/TextButton';
import {getInsights} from '../../../guidance';
import {useEffects} from '../../../hooks/guidance/useEffects';
import {EffectList} from './EffectList';
import {InconclusiveNotice} from './InconclusiveNotice';

export function InsightsCard(): ReactElement {
  const {t} = useTranslation('diary');
  const navigation = useNavigation();
  const {triggers, relievers, inconclusive} = getInsights(useEffects());
  const conclusive = [...triggers, ...relievers];
  const openInsights = (): void => navigation.navigate('Insights');

  return (
    <Card
      title={t('insights.title')}
      action={
        <TextButton label={t('insights.seeAll')} onPress={openInsights} />
      }>
      {conclusive.length > 0 ? (
        <EffectList effects={conclusive} />
      ) : (
        <AppText color="textSecondary">{t('insights.noneYet')}</AppText>
      )}
      {inconclusive.length > 0 && (
        <InconclusiveNotice effects={inconclusive} onPress={openInsights} />
      )}
    </Card>
  );
}
