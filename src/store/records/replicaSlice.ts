import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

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
    replicaChanged: (_state, action: PayloadAction<Replica>) => action.payload,
    partitionsLoaded(state, action: PayloadAction<LoadedPartition[]>) {
      for (const {collection, name, partition} of action.payload) {
        Object.assign(state.collections[collection].partitions, {
          [name]: partition,
        });
      }
    },
  },
});

export const replicaReducer = replicaSlice.reducer;
export const {replicaChanged, partitionsLoaded} = replicaSlice.actions;
