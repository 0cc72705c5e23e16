import type {ActivityEntry} from '../../types/records';
import {addDays} from '../../utils/dates';
import {areIntervalsOverlapping, getEntryDate} from '../../utils/entryTime';
import {useDiaryRange} from '../entries/useDiaryRange';

export function useOverlappingEntry(
  draft: Pick<ActivityEntry, 'id' | 'start' | 'utcOffsetMin' | 'durationMin'>,
): ActivityEntry | undefined {
  const date = getEntryDate(draft);
  const {diary} = useDiaryRange(addDays(date, -1), addDays(date, 1));
  return diary.activityEntries.find(
    entry => entry.id !== draft.id && areIntervalsOverlapping(entry, draft),
  );
}
