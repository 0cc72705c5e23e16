import {accountChanged, sessionChanged} from '../account/accountSlice';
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

function restoreSnapshot(): AppThunk<Promise<void>> {
  return (dispatch, _getState, {adapters, session, storageMutex}) =>
    storageMutex.runExclusive(async () => {
      // A sync in flight relies on the history that the snapshot unloads.
      session.abortRequests();
      const snapshot = await readSnapshot(adapters.storage);
      const hasSession = await session.restoreTokens();
      if (snapshot) {
        dispatch(appearanceChanged(snapshot.appearance));
        dispatch(replicaChanged(snapshot.replica));
        dispatch(accountChanged(snapshot.account));
        dispatch(sessionChanged(hasSession));
      } else if (hasSession) {
        // The iOS keychain outlives an uninstall, and a wipe can be interrupted.
        await session.clearTokens();
      }
    });
}

/** Loads the account, the queue and the months that Today needs. Never rejects. */
export function loadLocalData(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {getNow}) => {
    dispatch(loadStatusChanged('loading'));
    dispatch(clockTicked(getNow().getTime()));
    try {
      await dispatch(restoreSnapshot());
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
