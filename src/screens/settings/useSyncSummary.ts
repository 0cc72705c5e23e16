import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import {useTranslation} from 'react-i18next';

import {type SyncStatus, useSyncStatus} from '../../hooks/sync/useSyncStatus';
import type {StatusHeaderProps} from './components/StatusHeader';

const STATE_STYLES = {
  failed: {icon: CloudAlert, tone: 'trigger'},
  offline: {icon: CloudOff, tone: 'neutral'},
  error: {icon: CloudAlert, tone: 'caution'},
  syncing: {icon: CloudUpload, tone: 'primary'},
  synced: {icon: CloudCheck, tone: 'reliever'},
} as const;

function getSyncState(status: SyncStatus): keyof typeof STATE_STYLES {
  if (status.failedCount > 0) {
    return 'failed';
  }
  if (!status.isOnline) {
    return 'offline';
  }
  if (status.errorCode !== null) {
    return 'error';
  }
  return status.isSyncing || status.pendingCount > 0 ? 'syncing' : 'synced';
}

export function useSyncSummary(): StatusHeaderProps {
  const {t} = useTranslation('settings');
  const state = getSyncState(useSyncStatus());
  return {
    ...STATE_STYLES[state],
    ...t(`sync.states.${state}`, {returnObjects: true}),
  };
}
