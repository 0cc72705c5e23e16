import {useMemo} from 'react';

import {
  requestCode,
  signInWithPassword,
  verifyCode,
} from '../../store/account/signInThunks';
import {useAppDispatch} from '../useStore';

interface SignInActions {
  requestCode(email: string): Promise<void>;
  verifyCode(email: string, code: string): Promise<void>;
  signInWithPassword(email: string, password: string): Promise<void>;
}

export function useSignIn(): SignInActions {
  const dispatch = useAppDispatch();
  return useMemo(
    () => ({
      requestCode: email => dispatch(requestCode(email)),
      verifyCode: (email, code) => dispatch(verifyCode(email, code)),
      signInWithPassword: (email, password) =>
        dispatch(signInWithPassword(email, password)),
    }),
    [dispatch],
  );
}
