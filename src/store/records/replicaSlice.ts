import {createSlice, freeze, type PayloadAction} from '@reduxjs/toolkit';

import {EMPTY_REPLICA, type Partition, type Replica} from '../../sync/replica';
import type {CollectionName, SyncedRecord} from '../../types/records';

export interface PartitionAddress {
  collection: CollectionName;
  name: string;
}

interface LoadedPartition extends PartitionAddress {
  partition: Partition<SyncedRecord>;
}

const replicaSlice = createSlice({
  name: 'replica',
  initialState: EMPTY_REPLICA,
  reducers: {
    // A shallow freeze stops Immer's deep one, which is linear in the history.
    replicaChanged: (_state, action: PayloadAction<Replica>) =>
      freeze(action.payload),
    partitionsLoaded(state, action: PayloadAction<LoadedPartition[]>) {
      for (const {collection, name, partition} of action.payload) {
        Object.assign(state.collections[collection].partitions, {
          [name]: freeze(partition),
        });
      }
    },
  },
});

export const replicaReducer = replicaSlice.reducer;
export const {replicaChanged, partitionsLoaded} = replicaSlice.actions;
