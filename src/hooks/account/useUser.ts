import {selectUser} from '../../store/account/selectors';
import type {User} from '../../types/records';
import {useAppSelector} from '../useStore';

export function useUser(): User | null {
  return useAppSelector(selectUser);
}
