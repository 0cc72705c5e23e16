/** Gives slots their start times. */
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import {
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  serializeTime,
} from '../../utils/dates';
import {type GeneratedBlock, roundUpToGrid} from './block';
import type {Slot} from './slots';

/** How long a later part of one category may delay the first block of another. */
const MAX_DELAY_MINUTES = 15;
const MAX_OVERRUN_MINUTES = 3 * MINUTES_PER_HOUR;

/** The slots of one category, in order. */
export interface SlotSeries {
  usualStartMinute: number;
  slots: Slot[];
}

interface PendingSeries extends SlotSeries {
  hasStarted: boolean;
}

interface ScheduledSlot extends Slot {
  startMinute: number;
}

/**
 * A night's sleep or a night shift continues from 00:00. Moving all of it
 * before midnight would displace the rest of the day.
 */
function wrapAtMidnight({usualStartMinute, slots}: SlotSeries): SlotSeries[] {
  const getEndMinute = (slotCount: number): number =>
    usualStartMinute + sumBy(slots.slice(0, slotCount), 'lengthMin');
  if (getEndMinute(slots.length) <= MINUTES_PER_DAY + MAX_OVERRUN_MINUTES) {
    return [{usualStartMinute, slots}];
  }
  const wrapIndex = slots.findIndex(
    (_, index) => getEndMinute(index) >= MINUTES_PER_DAY,
  );
  return [
    {usualStartMinute: 0, slots: slots.slice(wrapIndex)},
    {usualStartMinute, slots: slots.slice(0, wrapIndex)},
  ];
}

/** A slot of a later session waits for that session's start. */
function continueSeries(
  usualStartMinute: number,
  slots: Slot[],
): PendingSeries {
  const {sessionStartMinute = usualStartMinute} = slots[0];
  return sessionStartMinute > usualStartMinute
    ? {slots, usualStartMinute: sessionStartMinute, hasStarted: false}
    : {slots, usualStartMinute, hasStarted: true};
}

/**
 * Schedules one slot after another. Given its own start times as the usual
 * ones it returns them unchanged, so a followed plan does not drift.
 */
function scheduleForward(allSeries: readonly SlotSeries[]): ScheduledSlot[] {
  const scheduled: ScheduledSlot[] = [];
  let freeMinute = 0;
  const getDueMinute = (series: PendingSeries): number =>
    series.hasStarted
      ? freeMinute + series.slots[0].lengthMin - MAX_DELAY_MINUTES
      : Math.max(freeMinute, series.usualStartMinute);

  let queue = allSeries
    .filter(series => series.slots.length > 0)
    .map(series => ({...series, hasStarted: false}));
  while (queue.length > 0) {
    const [next, ...others] = sortBy(queue, getDueMinute, 'usualStartMinute');
    const [slot, ...slots] = next.slots;
    const startMinute = Math.max(freeMinute, next.usualStartMinute);
    scheduled.push({...slot, startMinute});
    freeMinute = startMinute + slot.lengthMin;
    queue =
      slots.length > 0
        ? [continueSeries(next.usualStartMinute, slots), ...others]
        : others;
  }
  return scheduled;
}

/** Moves slots earlier, as little as possible, so that the last ends by midnight. */
function fitBeforeMidnight(slots: readonly ScheduledSlot[]): ScheduledSlot[] {
  return slots.map((slot, index) => ({
    ...slot,
    startMinute: Math.min(
      slot.startMinute,
      MINUTES_PER_DAY - sumBy(slots.slice(index), 'lengthMin'),
    ),
  }));
}

function listBlocks({startMinute, blocks}: ScheduledSlot): GeneratedBlock[] {
  return blocks.map((block, index) => {
    const offset = sumBy(blocks.slice(0, index), earlier =>
      roundUpToGrid(earlier.durationMin),
    );
    const start = serializeTime(startMinute + offset);
    return {...block, start, status: 'planned'};
  });
}

/** The lengths of all slots must sum to at most 24 hours. */
export function scheduleSlots(
  allSeries: readonly SlotSeries[],
): GeneratedBlock[] {
  const slots = scheduleForward(allSeries.flatMap(wrapAtMidnight));
  return fitBeforeMidnight(slots).flatMap(listBlocks);
}
