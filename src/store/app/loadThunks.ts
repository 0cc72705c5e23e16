import {accountChanged, sessionChanged} from '../account/accountSlice';
import {clearDataOutsideStorage} from '../account/signOutThunks';
import {clockTicked} from '../clock/clockSlice';
import {recomputeGuidance} from '../guidance/thunks';
import {readSnapshot} from '../persistence/readSnapshot';
import {readPartitionsIntoStore} from '../persistence/thunks';
import {appearanceChanged} from '../preferences/appearanceSlice';
import {
  selectUnloadedLaunchPartitions,
  selectUnloadedPartitions,
} from '../records/loadSelectors';
import {replicaChanged, type PartitionAddress} from '../records/replicaSlice';
import type {AppThunk, RootState} from '../types';
import {loadStatusChanged} from './appSlice';

/** About two months. A save waits for at most one such read. */
const HISTORY_PARTITIONS_PER_READ = 6;

/** Reads the partitions that `selectNext` returns, until it returns none. */
function loadPartitions(
  selectNext: (state: RootState) => PartitionAddress[],
): AppThunk<Promise<void>> {
  return async (dispatch, getState, {storageMutex}) => {
    while (selectNext(getState()).length > 0) {
      await storageMutex.runExclusive(() =>
        dispatch(readPartitionsIntoStore(selectNext(getState()))),
      );
    }
  };
}

/**
 * Android can delete the keystore key. So if `isRetry`, unreadable tokens
 * count as an expired session, whose sign-in keeps the unsent records.
 */
function restoreSession(isRetry: boolean): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {session}) => {
    const hasSession = await session.restoreTokens().catch((error: unknown) => {
      if (!isRetry) {
        throw error;
      }
      return false;
    });
    dispatch(sessionChanged(hasSession));
  };
}

function restoreSnapshot(isRetry: boolean): AppThunk<Promise<void>> {
  return (dispatch, _getState, {adapters, session, storageMutex}) =>
    storageMutex.runExclusive(async () => {
      // A sync in flight relies on the history that the snapshot unloads.
      session.abortRequests();
      const snapshot = await readSnapshot(adapters.storage);
      if (snapshot) {
        await dispatch(restoreSession(isRetry));
        dispatch(appearanceChanged(snapshot.appearance));
        dispatch(replicaChanged(snapshot.replica));
        dispatch(accountChanged(snapshot.account));
      } else {
        // The iOS keychain persists across an uninstall or a restore from a
        // backup, and a wipe can be interrupted.
        await dispatch(clearDataOutsideStorage());
      }
    });
}

/** Loads the account, the queue and the months that Today needs. Never rejects. */
export function loadLocalData(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {getNow}) => {
    const isRetry = getState().app.loadStatus === 'failed';
    dispatch(loadStatusChanged('loading'));
    dispatch(clockTicked(getNow().getTime()));
    try {
      await dispatch(restoreSnapshot(isRetry));
      await dispatch(loadPartitions(selectUnloadedLaunchPartitions));
      dispatch(recomputeGuidance());
      dispatch(loadStatusChanged('loaded'));
    } catch {
      dispatch(loadStatusChanged('failed'));
    }
  };
}

/** Loads the remaining months, newest first. Never rejects. */
export function loadHistory(): AppThunk<Promise<void>> {
  return async dispatch => {
    try {
      await dispatch(
        loadPartitions(state =>
          selectUnloadedPartitions(state).slice(0, HISTORY_PARTITIONS_PER_READ),
        ),
      );
    } catch {
      dispatch(loadStatusChanged('failed'));
    }
  };
}

export function loadAllData(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(loadLocalData());
    if (getState().app.loadStatus === 'loaded') {
      await dispatch(loadHistory());
    }
  };
}
