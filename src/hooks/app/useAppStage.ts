import {selectAppStage, type AppStage} from '../../store/app/selectors';
import {useAppSelector} from '../useStore';

export function useAppStage(): AppStage {
  return useAppSelector(selectAppStage);
}
