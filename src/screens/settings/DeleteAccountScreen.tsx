import {useNavigation} from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Screen} from '../../components/Screen';
import {useSheet} from '../../components/sheet/useSheet';
import {useUser} from '../../hooks/account/useUser';
import {useDiaryExport} from '../../hooks/export/useDiaryExport';
import {BulletList} from './components/BulletList';
import {DeleteAccountSheet} from './components/DeleteAccountSheet';

export function DeleteAccountScreen(): ReactElement {
  const {t} = useTranslation('settings');
  const navigation = useNavigation();
  const user = useUser();
  const {hasEntries, isExporting, startExport} = useDiaryExport();
  const sheet = useSheet();

  return (
    <Screen
      title={t('deleteAccount.title')}
      subtitle={user?.email}
      onBack={navigation.goBack}
      footer={
        <Button
          variant="danger"
          label={t('deleteAccount.start')}
          onPress={() => sheet.open({})}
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
      {sheet.params && <DeleteAccountSheet sheet={sheet} />}
    </Screen>
  );
}
