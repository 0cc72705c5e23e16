import type {BlockReason, Category, PlanBlock} from '../../types/records';
import {parseTime} from '../../utils/dates';

export const GRID_MINUTES = 5;
export const MIN_BLOCK_MINUTES = 5;

/** A block before the store gives it an id. */
export type GeneratedBlock = Omit<PlanBlock, 'id'>;

export function createReason(
  kind: BlockReason['kind'],
  details: Partial<Omit<BlockReason, 'kind'>> = {},
): BlockReason {
  return {kind, minutes: null, categoryId: null, ...details};
}

export function roundUpToGrid(minutes: number): number {
  return Math.ceil(minutes / GRID_MINUTES) * GRID_MINUTES;
}

export function isModerateOrDemanding({type}: Category): boolean {
  return type === 'moderate' || type === 'demanding';
}

export function getEndMinute(block: GeneratedBlock): number {
  return parseTime(block.start) + block.durationMin;
}

export function omitSkipped<T extends Pick<PlanBlock, 'status'>>(
  blocks: readonly T[],
): T[] {
  return blocks.filter(block => block.status !== 'skipped');
}
