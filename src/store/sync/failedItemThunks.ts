import {requeueFailedRecord, revertFailedRecord} from '../../sync/queue';
import {createCollections} from '../../sync/replica';
import type {FailedItem} from '../../types/sync';
import {loadHistory} from '../app/loadThunks';
import {updateReplica} from '../persistence/thunks';
import type {AppThunk} from '../types';
import {localChangeSaved} from './syncSlice';

function resolveFailedItem(
  {collection, record}: FailedItem,
  resolve: typeof revertFailedRecord,
): AppThunk<Promise<void>> {
  return async dispatch => {
    // The server's version can belong to any month.
    await dispatch(loadHistory());
    await dispatch(
      updateReplica(({collections}) => ({
        collections: createCollections(name =>
          // A pull or an edit can have resolved the item in the meantime.
          name === collection && collections[name].queue[record.id]?.error
            ? resolve(collections[name], record.id)
            : collections[name],
        ),
      })),
    );
    dispatch(localChangeSaved());
  };
}

export function retryFailedItem(item: FailedItem): AppThunk<Promise<void>> {
  return resolveFailedItem(item, requeueFailedRecord);
}

export function discardFailedItem(item: FailedItem): AppThunk<Promise<void>> {
  return resolveFailedItem(item, revertFailedRecord);
}
