import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AppState} from 'react-native';

import {foregroundChanged} from '../../store/app/appSlice';
import {startApp} from '../../store/app/startApp';
import {createStarterCategories} from '../../store/categories/thunks';
import {useAppDispatch} from '../useStore';
import {useAppStage} from './useAppStage';

/** Loads the stored data and runs the clock, sync and guidance. Mount it once. */
export function useAppLifecycle(): void {
  const dispatch = useAppDispatch();
  const {t} = useTranslation('common');
  const stage = useAppStage();
  const needsCategories = stage === 'goalsSetup' || stage === 'ready';

  useEffect(() => dispatch(startApp()), [dispatch]);

  useEffect(() => {
    // iOS reports `inactive` under a system dialog, where the app is still visible.
    const subscription = AppState.addEventListener('change', status =>
      dispatch(foregroundChanged(status !== 'background')),
    );
    return () => subscription.remove();
  }, [dispatch]);

  useEffect(() => {
    if (needsCategories) {
      dispatch(createStarterCategories(key => t(`starterCategories.${key}`)));
    }
  }, [dispatch, needsCategories, t]);
}
