import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {LogoMark} from '../../../components/LogoMark';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {useIsKeyboardVisible} from '../../../components/useIsKeyboardVisible';

/** Collapses while the keyboard is open, so that the form and its buttons stay above it. */
export function WelcomeHeader(): ReactElement {
  const {t} = useTranslation(['signIn', 'common']);
  const isKeyboardVisible = useIsKeyboardVisible();

  if (isKeyboardVisible) {
    return <ScreenHeader title={t('common:appName')} />;
  }
  return (
    <View className="grow justify-center px-4 pb-4 pt-6">
      <LogoMark />
      <AppText variant="display" role="heading" isScaleCapped className="mt-4">
        {t('common:appName')}
      </AppText>
      <AppText variant="lead" isScaleCapped className="mt-1.5">
        {t('welcome.purpose')}
      </AppText>
    </View>
  );
}
