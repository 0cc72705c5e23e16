import type {Appearance} from '../../types/appearance';
import {writeObjects} from '../persistence/jsonStorage';
import {APPEARANCE_KEY} from '../persistence/storageKeys';
import {runSessionWrite} from '../persistence/thunks';
import type {AppThunk} from '../types';
import {appearanceChanged, selectAppearance} from './appearanceSlice';

export function setAppearance(
  changes: Partial<Appearance>,
): AppThunk<Promise<void>> {
  return (dispatch, getState, {adapters}) =>
    dispatch(
      runSessionWrite(async () => {
        const appearance = {...selectAppearance(getState()), ...changes};
        await writeObjects(adapters.storage, {[APPEARANCE_KEY]: appearance});
        dispatch(appearanceChanged(appearance));
      }),
    );
}
