import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {Button} from '../../../components/Button';
import {useSubmission} from '../../../components/form/useSubmission';
import {FormTextField} from '../../../components/FormTextField';
import {Sheet} from '../../../components/sheet/Sheet';
import type {SheetControl} from '../../../components/sheet/useSheet';
import {showToast} from '../../../components/toast/showToast';
import {useAccountActions} from '../../../hooks/account/useAccountActions';
import {RequestNotice} from './RequestNotice';

export function DeleteAccountSheet({
  sheet,
}: {
  sheet: SheetControl;
}): ReactElement {
  const {t} = useTranslation('settings', {keyPrefix: 'deleteAccount'});
  const {deleteAccount} = useAccountActions();
  const {control, handleSubmit} = useForm({defaultValues: {confirmation: ''}});
  const {submit, isSubmitting, errorMessage} = useSubmission(
    handleSubmit(async () => {
      Keyboard.dismiss();
      await deleteAccount();
      showToast({message: t('deleted')});
    }),
  );

  return (
    <Sheet
      control={sheet}
      title={t('question')}
      subtitle={t('consequencesTitle')}
      footer={
        <Button
          variant="danger"
          label={t('confirm')}
          isBusy={isSubmitting}
          onPress={submit}
        />
      }>
      <FormTextField
        control={control}
        name="confirmation"
        rules={{
          validate: text =>
            text.trim() === t('confirmationWord') || t('mismatch'),
        }}
        label={t('label')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <RequestNotice
        errorMessage={errorMessage && t('failed', {reason: errorMessage})}
        offlineMessage={t('offline')}
      />
    </Sheet>
  );
}
