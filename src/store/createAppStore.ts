import {configureStore, createListenerMiddleware} from '@reduxjs/toolkit';

import {createApi} from '../api/createApi';
import {createMutex} from '../utils/mutex';
import {endRefusedSession} from './account/signOutThunks';
import {rootReducer} from './rootReducer';
import type {
  AppDispatch,
  AppStore,
  RootState,
  StoreAdapters,
  StoreServices,
} from './types';

export function createAppStore(
  adapters: StoreAdapters,
  getNow: () => Date = () => new Date(),
): AppStore {
  const listeners = createListenerMiddleware<RootState, AppDispatch>();
  const services: StoreServices = {
    ...createApi(adapters.apiUrl, {
      tokenStorage: adapters.tokenStorage,
      onRefusal: refusal => store.dispatch(endRefusedSession(refusal)),
    }),
    adapters,
    getNow,
    storageMutex: createMutex(),
    syncMutex: createMutex(),
    startListening: listeners.startListening,
  };
  const store: AppStore = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: services},
        // These development checks would traverse the whole history on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });
  return store;
}
