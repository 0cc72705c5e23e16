import {combineReducers, type UnknownAction} from '@reduxjs/toolkit';

import {accountReducer} from './account/accountSlice';
import {appReducer, localDataWiped} from './app/appSlice';
import {clockReducer} from './clock/clockSlice';
import {exercisesReducer} from './exercises/exercisesSlice';
import {guidanceReducer} from './guidance/guidanceSlice';
import {appearanceReducer} from './preferences/appearanceSlice';
import {replicaReducer} from './records/replicaSlice';
import {reminderAccessReducer} from './reminders/reminderAccessSlice';
import {syncReducer} from './sync/syncSlice';

const combinedReducer = combineReducers({
  account: accountReducer,
  app: appReducer,
  appearance: appearanceReducer,
  clock: clockReducer,
  exercises: exercisesReducer,
  guidance: guidanceReducer,
  reminderAccess: reminderAccessReducer,
  replica: replicaReducer,
  sync: syncReducer,
});

export type RootState = ReturnType<typeof combinedReducer>;

/** A wipe resets every slice except those that describe the device. */
export function rootReducer(
  state: RootState | undefined,
  action: UnknownAction,
): RootState {
  if (state && localDataWiped.match(action)) {
    return combinedReducer({app: state.app, clock: state.clock}, action);
  }
  return combinedReducer(state, action);
}
