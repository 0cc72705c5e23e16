/**
 * Records that two devices can create independently get a UUIDv5 in the user
 * id's namespace, so both create the same record. The name formats are part of
 * the stored data: changing one duplicates records.
 */
import {v4 as uuidv4, v5 as uuidv5} from 'uuid';

import type {StarterCategoryKey} from '../constants/categories';

export function createRecordId(): string {
  return uuidv4();
}

export function getPlanId(userId: string, date: string): string {
  return uuidv5(`plan/${date}`, userId);
}

export function getGeneratedBlockId(
  userId: string,
  date: string,
  blockKey: string,
): string {
  return uuidv5(`block/${date}/${blockKey}`, userId);
}

export function getBlockEntryId(userId: string, blockId: string): string {
  return uuidv5(`blockEntry/${blockId}`, userId);
}

export function getStarterCategoryId(
  userId: string,
  key: StarterCategoryKey,
): string {
  return uuidv5(`starterCategory/${key}`, userId);
}
