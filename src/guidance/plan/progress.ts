import type {Category} from '../../types/records';
import {getActivityFloor} from '../baseline';
import {sumActiveMinutes} from '../records';
import {type GeneratedBlock, omitSkipped} from './block';

/** In active minutes. `totalMinutes` counts planned and done blocks. */
export interface PlanProgress {
  doneMinutes: number;
  totalMinutes: number;
}

export function getPlanProgress(
  blocks: readonly GeneratedBlock[],
  categories: readonly Category[],
): PlanProgress {
  const doneBlocks = blocks.filter(block => block.status === 'done');
  return {
    doneMinutes: sumActiveMinutes(doneBlocks, categories),
    totalMinutes: sumActiveMinutes(omitSkipped(blocks), categories),
  };
}

export function isBelowActivityFloor(
  blocks: readonly GeneratedBlock[],
  categories: readonly Category[],
  baselineMean: number,
): boolean {
  const {totalMinutes} = getPlanProgress(blocks, categories);
  return totalMinutes < getActivityFloor(baselineMean);
}

export function isFlareDay(blocks: readonly GeneratedBlock[]): boolean {
  return blocks.some(block => block.reason?.kind === 'flare');
}
