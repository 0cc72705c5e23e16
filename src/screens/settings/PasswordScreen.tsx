import {useNavigation} from '@react-navigation/native';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {PasswordField} from '../../components/form/PasswordField';
import {useSubmission} from '../../components/form/useSubmission';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {showToast} from '../../components/toast/showToast';
import {MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH} from '../../constants/limits';
import {useAccountActions} from '../../hooks/account/useAccountActions';
import {useUser} from '../../hooks/account/useUser';
import {countCodePoints} from '../../utils/textInput';
import {RequestNotice} from './components/RequestNotice';

export function PasswordScreen(): ReactElement {
  const {t} = useTranslation('settings');
  const navigation = useNavigation();
  const user = useUser();
  const {setPassword} = useAccountActions();
  const {control, handleSubmit} = useForm({defaultValues: {password: ''}});
  const {submit, isSubmitting, errorMessage} = useSubmission(
    handleSubmit(async ({password}) => {
      Keyboard.dismiss();
      await setPassword(password);
      showToast({message: t('password.saved')});
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    }),
  );

  function validateLength(password: string): string | true {
    const length = countCodePoints(password);
    if (length < MIN_PASSWORD_LENGTH) {
      return t('password.tooShort', {min: MIN_PASSWORD_LENGTH});
    }
    return (
      length <= MAX_PASSWORD_LENGTH ||
      t('password.tooLong', {max: MAX_PASSWORD_LENGTH})
    );
  }

  return (
    <Screen
      title={t('password.title')}
      subtitle={user?.email}
      onBack={navigation.goBack}
      footer={
        <Button
          label={t('password.save')}
          isBusy={isSubmitting}
          onPress={submit}
        />
      }>
      <Card
        title={t(
          user?.hasPassword ? 'password.changeTitle' : 'password.setTitle',
        )}
        subtitle={t('password.intro')}>
        <PasswordField
          control={control}
          name="password"
          rules={{validate: validateLength}}
          purpose="new"
          label={t('password.label')}
          hint={t('password.hint', {min: MIN_PASSWORD_LENGTH})}
          returnKeyType="done"
          onSubmitEditing={() => submit()}
        />
        <RequestNotice
          errorMessage={errorMessage}
          offlineMessage={t('password.offline')}
        />
        <Notice icon={TabletSmartphone} message={t('password.otherDevices')} />
      </Card>
    </Screen>
  );
}
