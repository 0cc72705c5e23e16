import {selectAppStage, type AppStage} from '../../store/app/selectors';
import {useAppSelector} from '../useStore';

export type {AppStage};

export function useAppStage(): AppStage {
  return useAppSelector(selectAppStage);
}
