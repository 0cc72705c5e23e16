import {useNavigation} from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {FormTextField} from '../../components/FormTextField';
import {Screen} from '../../components/Screen';
import {showToast} from '../../components/toast/showToast';
import {useAccountActions} from '../../hooks/account/useAccountActions';
import {useUser} from '../../hooks/account/useUser';
import {useDiaryExport} from '../../hooks/export/useDiaryExport';
import {useSubmission} from '../../hooks/forms/useSubmission';
import {BulletList} from './components/BulletList';
import {RequestNotice} from './components/RequestNotice';

export function DeleteAccountScreen(): ReactElement {
  const {t} = useTranslation('settings');
  const navigation = useNavigation();
  const user = useUser();
  const {deleteAccount} = useAccountActions();
  const {hasEntries, isExporting, startExport} = useDiaryExport();
  const {control, handleSubmit} = useForm({defaultValues: {confirmation: ''}});
  const {submit, isSubmitting, errorMessage} = useSubmission(
    handleSubmit(async () => {
      await deleteAccount();
      showToast({message: t('deleteAccount.deleted')});
    }),
  );

  return (
    <Screen
      title={t('deleteAccount.title')}
      subtitle={user?.email}
      onBack={navigation.goBack}
      footer={
        <Button
          variant="danger"
          label={t('deleteAccount.confirm')}
          isBusy={isSubmitting}
          onPress={submit}
        />
      }>
      <Card title={t('deleteAccount.consequencesTitle')}>
        <BulletList
          bulletColor="trigger"
          items={t('deleteAccount.consequences', {returnObjects: true})}
        />
      </Card>
      {hasEntries && (
        <Card
          title={t('deleteAccount.exportTitle')}
          subtitle={t('deleteAccount.exportMessage')}>
          <Button
            variant="tonal"
            icon={Download}
            label={t('export.title')}
            isBusy={isExporting}
            onPress={startExport}
          />
        </Card>
      )}
      <Card>
        <FormTextField
          control={control}
          name="confirmation"
          rules={{
            validate: text =>
              text.trim() === t('deleteAccount.confirmationWord') ||
              t('deleteAccount.mismatch'),
          }}
          label={t('deleteAccount.label')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
        />
        <RequestNotice
          errorMessage={
            errorMessage && t('deleteAccount.failed', {reason: errorMessage})
          }
          offlineMessage={t('deleteAccount.offline')}
        />
      </Card>
    </Screen>
  );
}
