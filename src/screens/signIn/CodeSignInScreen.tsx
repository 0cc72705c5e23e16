import {type RouteProp, useRoute} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {useSignIn} from '../../hooks/account/useSignIn';
import type {RootStackParamList} from '../../types/navigation';
import {CODE_LENGTH} from './codeInput';
import {CodeField} from './components/CodeField';
import {ResendCard} from './components/ResendCard';
import {SignInLayout} from './components/SignInLayout';
import {useSignInSubmission} from './useSignInSubmission';

export function CodeSignInScreen(): ReactElement {
  const {t} = useTranslation('signIn');
  const {params} = useRoute<RouteProp<RootStackParamList, 'CodeSignIn'>>();
  const {verifyCode} = useSignIn();
  const {control, handleSubmit, clearErrors, reset} = useForm({
    defaultValues: {code: ''},
    reValidateMode: 'onSubmit',
  });
  const {field, fieldState} = useController({
    control,
    name: 'code',
    rules: {
      validate: code =>
        code.length === CODE_LENGTH ||
        t('code.incomplete', {length: CODE_LENGTH}),
    },
  });
  const signIn = useSignInSubmission(
    handleSubmit(({code}) => verifyCode(params.email, code)),
  );

  function handleCodeChange(code: string): void {
    field.onChange(code);
    clearErrors();
    signIn.clearError();
    if (code.length === CODE_LENGTH) {
      signIn.submit();
    }
  }

  function handleResent(): void {
    reset();
    signIn.clearError();
  }

  return (
    <SignInLayout
      title={t('code.title')}
      isSubmitting={signIn.isSubmitting}
      onSubmit={signIn.submit}>
      <Card>
        <View accessible>
          <AppText color="textSecondary">{t('code.sentTo')}</AppText>
          <AppText variant="heading">{params.email}</AppText>
        </View>
        <CodeField
          ref={field.ref}
          value={field.value}
          onChange={handleCodeChange}
          errorMessage={fieldState.error?.message ?? signIn.errorMessage}
        />
      </Card>
      <ResendCard email={params.email} onResent={handleResent} />
    </SignInLayout>
  );
}
