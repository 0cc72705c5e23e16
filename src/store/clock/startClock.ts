import type {Unsubscribe} from '../../types/adapters';
import {MS_PER_MINUTE} from '../../utils/dates';
import {foregroundChanged} from '../app/appSlice';
import type {AppThunk} from '../types';
import {clockTicked} from './clockSlice';

/** Ticks at the start of each minute and on foreground; stops in the background. */
export function startClock(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, {getNow, startListening}) => {
    let timer: ReturnType<typeof setTimeout>;

    function tickClock(): void {
      const nowMs = getNow().getTime();
      timer = setTimeout(tickClock, MS_PER_MINUTE - (nowMs % MS_PER_MINUTE));
      dispatch(clockTicked(nowMs));
    }

    tickClock();
    const stopListening = startListening({
      actionCreator: foregroundChanged,
      effect: ({payload: isForeground}) => {
        clearTimeout(timer);
        if (isForeground) {
          tickClock();
        }
      },
    });
    return () => {
      stopListening();
      clearTimeout(timer);
    };
  };
}
