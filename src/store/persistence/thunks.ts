/** Every change is persisted first and dispatched second, so the state holds no unpersisted change. */
import {assertNotAborted} from '../../api/session';
import type {Partition, Replica} from '../../sync/replica';
import type {SyncedRecord} from '../../types/records';
import type {StoredAccount} from '../account/accountSlice';
import {selectStoredAccount} from '../account/selectors';
import {
  partitionsLoaded,
  replicaChanged,
  type PartitionAddress,
} from '../records/replicaSlice';
import type {AppThunk} from '../types';
import {readObjects, writeObjects} from './jsonStorage';
import {getPartitionKeyPrefix} from './storageKeys';
import {writeReplica} from './writeReplica';

/**
 * Runs `write` with the storage mutex held. Rejects without running it after a
 * wipe, or if `signal` has aborted.
 */
export function runSessionWrite(
  write: (account: StoredAccount) => Promise<void>,
  signal?: AbortSignal,
): AppThunk<Promise<void>> {
  return (_dispatch, getState, {storageMutex}) =>
    storageMutex.runExclusive(async () => {
      if (signal) {
        assertNotAborted(signal);
      }
      await write(selectStoredAccount(getState()));
    });
}

/** The caller must hold the storage mutex. */
export function readPartitionsIntoStore(
  addresses: PartitionAddress[],
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {adapters}) => {
    const partitions = await readObjects<Partition<SyncedRecord>>(
      adapters.storage,
      addresses.map(
        ({collection, name}) => getPartitionKeyPrefix(collection) + name,
      ),
    );
    if (partitions.length > 0) {
      dispatch(
        partitionsLoaded(
          addresses.map((address, index) => ({
            ...address,
            partition: partitions[index],
          })),
        ),
      );
    }
  };
}

/** The caller must hold the storage mutex. */
export function persistReplica(
  changes: Partial<Replica>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, {adapters}) => {
    const previous = getState().replica;
    const next = {...previous, ...changes};
    await writeReplica(adapters.storage, previous, next);
    dispatch(replicaChanged(next));
  };
}

export function updateReplica(
  getChanges: (replica: Replica) => Partial<Replica>,
  signal?: AbortSignal,
): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    dispatch(
      runSessionWrite(
        () => dispatch(persistReplica(getChanges(getState().replica))),
        signal,
      ),
    );
}

/** Caches a response, unless the session that issued `signal` has ended. */
export function writeCacheEntry(
  key: string,
  value: object,
  signal: AbortSignal,
): AppThunk<Promise<void>> {
  return (dispatch, _getState, {adapters}) =>
    dispatch(
      runSessionWrite(
        () => writeObjects(adapters.storage, {[key]: value}),
        signal,
      ),
    );
}
