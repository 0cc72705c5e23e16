import {type RouteProp, useRoute} from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ErrorNotice} from '../../components/ErrorNotice';
import {PasswordField} from '../../components/form/PasswordField';
import {useSubmission} from '../../components/form/useSubmission';
import {useSignIn} from '../../hooks/account/useSignIn';
import type {RootStackParamList} from '../../types/navigation';
import {EmailField} from './components/EmailField';
import {ExpiredSessionNotice} from './components/ExpiredSessionNotice';
import {SignInLayout} from './components/SignInLayout';
import {useSignInSubmission} from './useSignInSubmission';
import {useStartCodeSignIn} from './useStartCodeSignIn';

export function PasswordSignInScreen(): ReactElement {
  const {t} = useTranslation('signIn');
  const {params} = useRoute<RouteProp<RootStackParamList, 'PasswordSignIn'>>();
  const {signInWithPassword} = useSignIn();
  const startCodeSignIn = useStartCodeSignIn();
  const {control, handleSubmit, getValues, setFocus, trigger, clearErrors} =
    useForm({
      defaultValues: {email: params.email, password: ''},
    });
  const signIn = useSignInSubmission(
    handleSubmit(({email, password}) => signInWithPassword(email, password)),
  );
  const codeRequest = useSubmission(async () => {
    if (await trigger('email', {shouldFocus: true})) {
      await startCodeSignIn(getValues('email'));
    }
  });
  const hasInitialEmail = params.email !== '';

  return (
    <SignInLayout
      title={t('password.title')}
      subtitle={t('password.subtitle')}
      isSubmitting={signIn.isSubmitting}
      onSubmit={signIn.submit}>
      <Card>
        <ExpiredSessionNotice />
        <EmailField
          control={control}
          name="email"
          autoComplete="username"
          autoFocus={!hasInitialEmail}
          enterKeyHint="next"
          submitBehavior="submit"
          onChange={() => clearErrors('email')}
          onSubmitEditing={() => setFocus('password')}
        />
        <PasswordField
          control={control}
          name="password"
          purpose="current"
          label={t('password.label')}
          rules={{required: t('password.required')}}
          autoFocus={hasInitialEmail}
          enterKeyHint="done"
          onSubmitEditing={signIn.submit}
        />
        <ErrorNotice message={signIn.errorMessage} />
      </Card>
      <Card
        title={t('password.helpTitle')}
        subtitle={t('password.helpMessage')}>
        <ErrorNotice message={codeRequest.errorMessage} />
        <Button
          variant="tonal"
          icon={Mail}
          label={t('requestCode')}
          isBusy={codeRequest.isSubmitting}
          onPress={codeRequest.submit}
        />
      </Card>
    </SignInLayout>
  );
}
