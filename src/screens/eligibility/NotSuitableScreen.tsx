import {useNavigation} from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Illustration} from '../../components/illustrations/Illustration';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {useOnboarding} from '../../hooks/account/useOnboarding';
import {SignOutRow} from './components/SignOutRow';

export function NotSuitableScreen(): ReactElement {
  const {t} = useTranslation('eligibility');
  const navigation = useNavigation();
  const {needsCrisisAdvice} = useOnboarding();

  return (
    <Screen>
      <View className="grow justify-center gap-2.5 pt-3">
        <Card>
          <Illustration name="care" height={156} />
          <View className="gap-2 pb-1">
            <AppText variant="headline" role="heading" className="text-center">
              {t('notSuitable.title')}
            </AppText>
            <AppText color="textSecondary" className="text-center">
              {t('notSuitable.message')}
            </AppText>
          </View>
          {needsCrisisAdvice && (
            <Notice
              isAlert
              tone="caution"
              icon={Phone}
              title={t('notSuitable.crisisTitle')}
              message={t('notSuitable.crisisMessage')}
            />
          )}
          <Notice
            tone="primary"
            icon={Stethoscope}
            title={t('notSuitable.providerTitle')}
            message={t('notSuitable.providerMessage')}
          />
        </Card>
        <Card isList>
          <SignOutRow />
          <ListRow
            icon={Trash2}
            color="trigger"
            title={t('account.delete')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </Card>
      </View>
    </Screen>
  );
}
