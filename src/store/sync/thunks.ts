import {pullRecords, pushRecords} from '../../api/sync/syncService';
import {
  applyPushResponse,
  markBatchRefused,
  mergeServerRecords,
} from '../../sync/merge';
import {createPushBatch} from '../../sync/queue';
import type {RecordSet} from '../../types/records';
import type {RefusalReason} from '../../types/sync';
import {getErrorCode} from '../../utils/errors';
import {syncAccount} from '../account/profileThunks';
import {loadHistory} from '../app/loadThunks';
import {recomputeGuidance} from '../guidance/thunks';
import {updateReplica} from '../persistence/thunks';
import type {AppThunk} from '../types';
import {selectCanSync, selectIsFirstPullComplete} from './selectors';
import {
  syncAborted,
  syncFailed,
  syncRequested,
  syncStarted,
  syncSucceeded,
} from './syncSlice';

const BATCH_REFUSAL: RefusalReason = {
  code: 'malformed_request',
  message: 'The server refused the whole push.',
};

function pushBatch(
  batch: RecordSet,
  signal: AbortSignal,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {http}) => {
    const response = await pushRecords(http, batch).catch((error: unknown) => {
      if (getErrorCode(error) === 'invalidInput') {
        return null;
      }
      throw error;
    });
    await dispatch(
      updateReplica(
        ({collections}) => ({
          collections: response
            ? applyPushResponse(collections, batch, response)
            : markBatchRefused(collections, batch, BATCH_REFUSAL),
        }),
        signal,
      ),
    );
  };
}

function pushQueue(signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const getNextBatch = () => createPushBatch(getState().replica.collections);
    for (let batch = getNextBatch(); batch; batch = getNextBatch()) {
      await dispatch(pushBatch(batch, signal));
    }
  };
}

/** Persists a page together with its cursor, and returns whether another follows. */
function pullPage(signal: AbortSignal): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, {http}) => {
    const page = await pullRecords(http, getState().replica.cursor.since);
    await dispatch(
      updateReplica(
        ({collections, cursor}) => ({
          collections: mergeServerRecords(collections, page),
          cursor: {...cursor, since: page.nextSince},
        }),
        signal,
      ),
    );
    return page.hasMore;
  };
}

function pullChanges(signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState, {getNow}) => {
    let hasMore = true;
    while (hasMore) {
      hasMore = await dispatch(pullPage(signal));
    }
    if (!selectIsFirstPullComplete(getState())) {
      // Setting lastSyncedAt opens Today, which must not show an empty baseline.
      dispatch(recomputeGuidance());
    }
    const lastSyncedAt = getNow().toISOString();
    await dispatch(
      updateReplica(
        ({cursor}) => ({cursor: {...cursor, lastSyncedAt}}),
        signal,
      ),
    );
  };
}

function runSync(signal: AbortSignal): AppThunk<Promise<void>> {
  return async dispatch => {
    dispatch(syncStarted());
    try {
      await dispatch(pushQueue(signal));
      await dispatch(pullChanges(signal));
      await dispatch(syncAccount(signal));
      dispatch(syncSucceeded());
    } catch (error) {
      dispatch(
        signal.aborted ? syncAborted() : syncFailed(getErrorCode(error)),
      );
    }
  };
}

/**
 * Pushes, then pulls. Calls made during a sync share one further sync. Never
 * rejects: the outcome is in the sync status.
 */
export function syncNow(): AppThunk<Promise<void>> {
  return (dispatch, getState, {session, syncMutex}) => {
    const signal = session.getSignal();
    dispatch(syncRequested());
    return syncMutex.runExclusive(async () => {
      // A merged record can replace a version in any month.
      await dispatch(loadHistory());
      const state = getState();
      if (state.sync.isRequested && selectCanSync(state) && !signal.aborted) {
        await dispatch(runSync(signal));
      }
    });
  };
}
