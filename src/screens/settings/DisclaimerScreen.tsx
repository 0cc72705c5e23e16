import {useNavigation} from '@react-navigation/native';
import Siren from 'lucide-react-native/icons/siren';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {BulletList} from './components/BulletList';

export function DisclaimerScreen(): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  const navigation = useNavigation();

  return (
    <Screen title={t('disclaimer.title')} onBack={navigation.goBack}>
      <Card>
        <EmptyState
          illustration="care"
          title={t('disclaimer.heading')}
          message={t('common:disclaimer')}
        />
      </Card>
      <Card title={t('disclaimer.estimatesTitle')}>
        <BulletList items={t('disclaimer.estimates', {returnObjects: true})} />
      </Card>
      <Card title={t('disclaimer.exclusionsTitle')}>
        <BulletList items={t('disclaimer.exclusions', {returnObjects: true})} />
      </Card>
      <Card isList>
        <ListRow
          icon={Siren}
          title={t('urgentHelp.title')}
          onPress={() => navigation.navigate('UrgentHelp')}
        />
      </Card>
    </Screen>
  );
}
