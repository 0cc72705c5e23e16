import {useMemo} from 'react';

import {
  discardFailedItem,
  retryFailedItem,
} from '../../store/sync/failedItemThunks';
import {syncNow} from '../../store/sync/thunks';
import type {FailedItem} from '../../types/sync';
import {useAppDispatch} from '../useStore';

interface SyncActions {
  /** Never rejects: the outcome is in the sync status. */
  syncNow(): Promise<void>;
  retryFailedItem(item: FailedItem): Promise<void>;
  /** Restores the server's version, or removes a record that the server never had. */
  discardFailedItem(item: FailedItem): Promise<void>;
}

export function useSyncActions(): SyncActions {
  const dispatch = useAppDispatch();
  return useMemo(
    () => ({
      syncNow: () => dispatch(syncNow()),
      retryFailedItem: item => dispatch(retryFailedItem(item)),
      discardFailedItem: item => dispatch(discardFailedItem(item)),
    }),
    [dispatch],
  );
}
