import {useToday} from '../clock/useToday';
import {useDayEntries} from '../entries/useDayEntries';

export function useIsDoneToday(exerciseId: string): boolean {
  const {activityEntries} = useDayEntries(useToday());
  return activityEntries.some(entry => entry.exerciseId === exerciseId);
}
