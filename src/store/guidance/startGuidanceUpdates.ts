import type {Unsubscribe} from '../../types/adapters';
import {updateDerivedUserFields} from '../account/profileThunks';
import {selectToday} from '../clock/clockSlice';
import {selectGuidanceDiary} from '../entries/selectors';
import {selectIsFirstPullComplete} from '../sync/selectors';
import type {AppThunk, RootState} from '../types';
import {recomputeGuidance} from './thunks';

/** Longer than a sheet's closing animation, which the computation must not interrupt. */
export const GUIDANCE_DELAY_MS = 350;

function selectHasDiary(state: RootState): boolean {
  return state.app.loadStatus === 'loaded' && selectIsFirstPullComplete(state);
}

const INPUT_SELECTORS: ((state: RootState) => unknown)[] = [
  selectHasDiary,
  selectToday,
  state => state.app.isForeground,
  selectGuidanceDiary,
];

/** Recomputes guidance once after each burst of changes to its inputs. Plans are not an input. */
export function startGuidanceUpdates(): AppThunk<Unsubscribe> {
  return (dispatch, getState, {startListening}) => {
    const stopListening = startListening({
      predicate: (_action, state, previousState) =>
        selectHasDiary(state) &&
        INPUT_SELECTORS.some(select => select(state) !== select(previousState)),
      effect: async (_action, {cancelActiveListeners, delay}) => {
        cancelActiveListeners();
        await delay(GUIDANCE_DELAY_MS);
        if (selectHasDiary(getState())) {
          dispatch(recomputeGuidance());
          await dispatch(updateDerivedUserFields());
        }
      },
    });
    return () => stopListening({cancelActive: true});
  };
}
