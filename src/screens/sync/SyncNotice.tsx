import {useNavigation} from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Notice} from '../../components/Notice';
import {useSyncActions} from '../../hooks/sync/useSyncActions';
import {useSyncStatus} from '../../hooks/sync/useSyncStatus';

export function SyncNotice(): ReactElement | null {
  const {t} = useTranslation(['sync', 'common']);
  const navigation = useNavigation();
  const {isOnline, errorCode, failedCount} = useSyncStatus();
  const {syncNow} = useSyncActions();

  if (failedCount > 0) {
    return (
      <Notice
        tone="caution"
        icon={CloudAlert}
        message={t('failed', {count: failedCount})}
        action={{
          label: t('review'),
          onPress: () => navigation.navigate('SyncStatus'),
        }}
      />
    );
  }
  if (!isOnline) {
    return <Notice icon={CloudOff} message={t('offline')} />;
  }
  if (errorCode !== null) {
    return (
      <Notice
        icon={CloudAlert}
        message={t('error')}
        action={{label: t('common:actions.retry'), onPress: syncNow}}
      />
    );
  }
  return null;
}
