import type {GeneratedBlock} from '../../src/guidance';
import {categories} from './categories';

/** Returns one line per block, such as `10:00 Gardening 45`. */
export function describeBlocks(
  blocks: readonly GeneratedBlock[] | null,
): string[] | undefined {
  return blocks?.map(({start, categoryId, durationMin}) => {
    const category = categories.find(({id}) => id === categoryId);
    return `${start} ${category?.name} ${durationMin}`;
  });
}
