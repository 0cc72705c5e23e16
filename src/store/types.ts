import type {
  Store,
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';

import type {Api} from '../api/createApi';
import type {Adapters} from '../types/adapters';
import type {Mutex} from '../utils/mutex';
import type {RootState} from './rootReducer';

export type {RootState};

export type StoreAdapters = Pick<
  Adapters,
  | 'apiUrl'
  | 'storage'
  | 'tokenStorage'
  | 'connectivity'
  | 'pushGateway'
  | 'reminderScheduler'
  | 'sharing'
  | 'deviceLocale'
>;

/** The thunks' extra argument. */
export interface StoreServices extends Api {
  adapters: StoreAdapters;
  getNow(): Date;
  /** Held from reading the state until its successor is persisted and dispatched. */
  storageMutex: Mutex;
  syncMutex: Mutex;
  startListening: TypedStartListening<RootState, AppDispatch>;
}

export type AppDispatch = ThunkDispatch<
  RootState,
  StoreServices,
  UnknownAction
>;

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  StoreServices,
  UnknownAction
>;

export type AppStore = Store<RootState> & {dispatch: AppDispatch};
