import {findOverlappingBlock} from '../../guidance';
import {selectPlanBlocks} from '../../store/plans/selectors';
import type {PlanBlock} from '../../types/records';
import {
  countDaysBetween,
  getDeviceDate,
  getDeviceMinuteOfDay,
  MINUTES_PER_DAY,
} from '../../utils/dates';
import {getBlockEntryId} from '../../utils/recordIds';
import {useUser} from '../account/useUser';
import {useToday} from '../clock/useToday';
import {useAppSelector} from '../useStore';

/** People often do a block somewhat earlier or later than planned. */
const TOLERANCE_MINUTES = 120;

interface ActivityInterval {
  categoryId: string | null;
  start: Date;
  durationMin: number;
}

interface MatchingBlock {
  block: PlanBlock;
  /** An entry saved under this id completes `block`. */
  entryId: string;
}

/** Returns the planned block of today's plan that an entry with these values could complete. */
export function useMatchingBlock({
  categoryId,
  start,
  durationMin,
}: ActivityInterval): MatchingBlock | null {
  const user = useUser();
  const today = useToday();
  const blocks = useAppSelector(state => selectPlanBlocks(state, today));
  if (user === null || categoryId === null) {
    return null;
  }
  const dayOffset = countDaysBetween(today, getDeviceDate(start));
  const startMinute = dayOffset * MINUTES_PER_DAY + getDeviceMinuteOfDay(start);
  const block = findOverlappingBlock(
    blocks,
    {categoryId, startMinute, durationMin},
    // An entry of the previous date, such as a night's sleep, must overlap the block.
    dayOffset === 0 ? TOLERANCE_MINUTES : 0,
  );
  return block ? {block, entryId: getBlockEntryId(user.id, block.id)} : null;
}
