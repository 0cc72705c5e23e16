import {useNavigation} from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Divider} from 'react-native-paper';

import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {TextButton} from '../../../components/TextButton';
import {getInsights} from '../../../guidance';
import {useEffects} from '../../../hooks/guidance/useEffects';
import {useAppTheme} from '../../../themes/appTheme';
import {EffectList} from './EffectList';

export function InsightsCard(): ReactElement {
  const {t} = useTranslation('diary');
  const {colors} = useAppTheme();
  const navigation = useNavigation();
  const {triggers, relievers, inconclusive} = getInsights(useEffects());
  const conclusive = [...triggers, ...relievers];

  return (
    <Card
      title={t('insights.title')}
      action={
        <TextButton
          label={t('insights.seeAll')}
          onPress={() => navigation.navigate('Insights')}
        />
      }>
      {conclusive.length > 0 ? (
        <EffectList effects={conclusive} />
      ) : (
        <AppText color="textSecondary">{t('insights.noneYet')}</AppText>
      )}
      {inconclusive.length > 0 && (
        <>
          <Divider />
          <View className="flex-row items-center gap-2">
            <View>
              <Hourglass size={16} color={colors.textSecondary} />
            </View>
            <AppText
              variant="secondaryLabel"
              color="textSecondary"
              role="heading"
              className="shrink">
              {t('classifications.inconclusive')}
            </AppText>
          </View>
          <EffectList effects={inconclusive} />
        </>
      )}
    </Card>
  );
}
