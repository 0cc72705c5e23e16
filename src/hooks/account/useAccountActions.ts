import {useMemo} from 'react';

import {setPassword} from '../../store/account/profileThunks';
import {deleteAccount, signOut} from '../../store/account/signOutThunks';
import {useAppDispatch} from '../useStore';

interface AccountActions {
  setPassword(password: string): Promise<void>;
  /** Wipes the device, unsent records included. Works offline. */
  signOut(): Promise<void>;
  /** Deletes nothing unless the server confirms. */
  deleteAccount(): Promise<void>;
}

export function useAccountActions(): AccountActions {
  const dispatch = useAppDispatch();
  return useMemo(
    () => ({
      setPassword: password => dispatch(setPassword(password)),
      signOut: () => dispatch(signOut()),
      deleteAccount: () => dispatch(deleteAccount()),
    }),
    [dispatch],
  );
}
