import {
  selectExpiredSession,
  type ExpiredSession,
} from '../../store/account/selectors';
import {useAppSelector} from '../useStore';

/** Null unless the device still holds the data of a user whose session ended. */
export function useExpiredSession(): ExpiredSession | null {
  return useAppSelector(selectExpiredSession);
}
