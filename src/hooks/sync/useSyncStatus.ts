import {shallowEqual} from 'react-redux';

import {selectSyncStatus, type SyncStatus} from '../../store/sync/selectors';
import {useAppSelector} from '../useStore';

export type {SyncStatus};

export function useSyncStatus(): SyncStatus {
  return useAppSelector(selectSyncStatus, shallowEqual);
}
