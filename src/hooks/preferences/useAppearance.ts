import {useMemo} from 'react';

import {selectAppearance} from '../../store/preferences/appearanceSlice';
import {setAppearance} from '../../store/preferences/thunks';
import type {Appearance} from '../../types/appearance';
import {useAppDispatch, useAppSelector} from '../useStore';

interface AppearancePreference {
  appearance: Appearance;
  setAppearance(changes: Partial<Appearance>): Promise<void>;
}

export function useAppearance(): AppearancePreference {
  const dispatch = useAppDispatch();
  const appearance = useAppSelector(selectAppearance);
  return useMemo(
    () => ({
      appearance,
      setAppearance: changes => dispatch(setAppearance(changes)),
    }),
    [appearance, dispatch],
  );
}
