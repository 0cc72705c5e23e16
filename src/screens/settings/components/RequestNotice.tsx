import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {ReactElement} from 'react';

import {ErrorNotice} from '../../../components/ErrorNotice';
import {Notice} from '../../../components/Notice';
import {useSyncStatus} from '../../../hooks/sync/useSyncStatus';

interface RequestNoticeProps {
  errorMessage: string | undefined;
  offlineMessage: string;
}

/** For a form that needs the server: its last error, or a warning while offline. */
export function RequestNotice({
  errorMessage,
  offlineMessage,
}: RequestNoticeProps): ReactElement {
  const {isOnline} = useSyncStatus();
  return isOnline || errorMessage ? (
    <ErrorNotice message={errorMessage} />
  ) : (
    <Notice tone="caution" icon={CloudOff} message={offlineMessage} />
  );
}
