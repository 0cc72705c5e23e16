import {useNavigation} from '@react-navigation/native';
import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/Button';
import {Screen} from '../../../components/Screen';

interface SignInLayoutProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  isSubmitting: boolean;
  onSubmit: () => void;
}

/** A `Screen` with a back button, and the sign-in button fixed above the keyboard. */
export function SignInLayout({
  isSubmitting,
  onSubmit,
  ...screenProps
}: SignInLayoutProps): ReactElement {
  const {t} = useTranslation('signIn');
  const navigation = useNavigation();
  return (
    <Screen
      onBack={navigation.goBack}
      footer={
        <Button label={t('signIn')} isBusy={isSubmitting} onPress={onSubmit} />
      }
      {...screenProps}
    />
  );
}
