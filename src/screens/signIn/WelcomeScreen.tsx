import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {DisclaimerCard} from '../../components/DisclaimerCard';
import {ErrorNotice} from '../../components/ErrorNotice';
import {useSubmission} from '../../components/form/useSubmission';
import {Screen} from '../../components/Screen';
import {useExpiredSession} from '../../hooks/account/useExpiredSession';
import {EmailField} from './components/EmailField';
import {ExpiredSessionNotice} from './components/ExpiredSessionNotice';
import {WelcomeHeader} from './components/WelcomeHeader';
import {useStartCodeSignIn} from './useStartCodeSignIn';

export function WelcomeScreen(): ReactElement {
  const {t} = useTranslation('signIn');
  const navigation = useNavigation();
  const expiredSession = useExpiredSession();
  const startCodeSignIn = useStartCodeSignIn();
  const {control, handleSubmit, getValues} = useForm({
    defaultValues: {email: expiredSession?.email ?? ''},
  });
  const codeRequest = useSubmission(
    handleSubmit(({email}) => startCodeSignIn(email)),
  );

  return (
    <Screen>
      <WelcomeHeader />
      <Card>
        <ExpiredSessionNotice />
        <EmailField
          control={control}
          name="email"
          enterKeyHint="send"
          onSubmitEditing={codeRequest.submit}
        />
        <ErrorNotice message={codeRequest.errorMessage} />
        <Button
          label={t('requestCode')}
          isBusy={codeRequest.isSubmitting}
          onPress={codeRequest.submit}
        />
        <Button
          variant="tonal"
          label={t('welcome.usePassword')}
          disabled={codeRequest.isSubmitting}
          onPress={() => navigation.navigate('PasswordSignIn', getValues())}
        />
        {expiredSession === null && (
          <AppText
            variant="secondary"
            color="textSecondary"
            className="text-center">
            {t('welcome.newUser')}
          </AppText>
        )}
      </Card>
      <DisclaimerCard />
    </Screen>
  );
}
