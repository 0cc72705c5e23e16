import {useNavigation} from '@react-navigation/native';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Screen} from '../../components/Screen';
import {BulletList} from './components/BulletList';
import {StatusHeader} from './components/StatusHeader';

export function UrgentHelpScreen(): ReactElement {
  const {t} = useTranslation('settings', {keyPrefix: 'urgentHelp'});
  const navigation = useNavigation();

  return (
    <Screen title={t('title')} onBack={navigation.goBack}>
      <Card>
        <StatusHeader
          icon={PhoneCall}
          tone="trigger"
          title={t('emergencyTitle')}
          message={t('emergencyMessage')}
        />
      </Card>
      <Card title={t('activityTitle')} subtitle={t('activitySubtitle')}>
        <BulletList
          bulletColor="trigger"
          items={t('activitySigns', {returnObjects: true})}
        />
      </Card>
      <Card title={t('backPainTitle')} subtitle={t('backPainSubtitle')}>
        <BulletList
          bulletColor="trigger"
          items={t('backPainSigns', {returnObjects: true})}
        />
      </Card>
      <Card title={t('crisisTitle')}>
        <AppText>{t('crisisMessage')}</AppText>
      </Card>
      <Card title={t('providerTitle')}>
        <AppText>{t('providerMessage')}</AppText>
      </Card>
      <AppText variant="secondary" className="px-3 py-1">
        {t('sources')}
      </AppText>
    </Screen>
  );
}
