import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../components/AppText';
import {LogoMark} from '../../components/LogoMark';
import {ScreenFrame} from '../../components/ScreenFrame';

export function LaunchScreen(): ReactElement {
  const {t} = useTranslation('startup');
  return (
    <ScreenFrame>
      <View
        accessible
        role="progressbar"
        aria-label={t('opening')}
        className="flex-1 items-center justify-center gap-4 px-6">
        <LogoMark size={96} />
        <AppText className="text-center">{t('opening')}</AppText>
      </View>
    </ScreenFrame>
  );
}
