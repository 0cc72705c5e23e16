import {useCallback} from 'react';

import {loadAllData} from '../../store/app/loadThunks';
import {useAppDispatch} from '../useStore';

export function useRetryLoad(): () => Promise<void> {
  const dispatch = useAppDispatch();
  return useCallback(() => dispatch(loadAllData()), [dispatch]);
}
