import {estimateEffects, getBaselineProgress} from '../../guidance';
import {selectGuidanceDiary} from '../entries/selectors';
import type {AppThunk} from '../types';
import {guidanceComputed} from './guidanceSlice';

export function recomputeGuidance(): AppThunk {
  return (dispatch, getState, {getNow}) => {
    const diary = selectGuidanceDiary(getState());
    dispatch(
      guidanceComputed({
        baselineProgress: getBaselineProgress(diary),
        effects: estimateEffects(diary, getNow()),
      }),
    );
  };
}
