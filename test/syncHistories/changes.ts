/** Applies a history's changes to a device and logs every version that it reported as saved. */
import {randomUUID} from 'node:crypto';

import {selectUserId} from '../../src/store/account/selectors';
import {
  listLiveRecords,
  selectCategoriesById,
  selectPartitions,
  selectRecord,
} from '../../src/store/records/selectors';
import {updateRecords} from '../../src/store/records/thunks';
import type {ChangeOrigin} from '../../src/sync/queue';
import type {CollectionName, SyncedRecord} from '../../src/types/records';
import {listDates} from '../../src/utils/dates';
import {getBlockEntryId, getPlanId} from '../../src/utils/recordIds';
import * as factories from '../factories';
import type {Device} from '../store/devices';
import {buildLoggedDays} from '../store/loggedDays';
import type {Change} from './steps';

export interface SavedVersion {
  collection: CollectionName;
  record: SyncedRecord;
  /** The version that the device showed when it saved `record`. */
  replacedRecord: SyncedRecord | undefined;
  origin: ChangeOrigin;
}

interface RecordContent {
  collection: CollectionName;
  /** Selects the category. */
  recordIndex: number;
  date: string;
}

/** A baseline week and a recent week, so that launch skips the months between them. */
export const INITIAL_RECORDS = buildLoggedDays([
  ...listDates('2025-01-07', 7),
  ...listDates('2026-01-07', 7),
]);

const INITIAL_ENTRY_IDS = new Set(
  [...INITIAL_RECORDS.activityEntries, ...INITIAL_RECORDS.painEntries].map(
    ({id}) => id,
  ),
);

/** Each call returns different content, so a version identifies the save that made it. */
function buildUniqueRecord(
  device: Device,
  {collection, recordIndex, date}: RecordContent,
): SyncedRecord {
  const marker = randomUUID();
  const categoryIds = Object.keys(selectCategoriesById(device.getState()));
  const categoryId = categoryIds[recordIndex % categoryIds.length];
  const timestamp = `${date}T12:00:00.000Z`;
  switch (collection) {
    case 'categories':
      return factories.buildCategory({name: marker});
    case 'goals':
      return factories.buildGoal({text: marker, categoryId});
    case 'reminders':
      return factories.buildReminder({pushToken: marker});
    case 'painEntries':
      return factories.buildPainEntry({note: marker, at: timestamp});
    case 'activityEntries':
      return factories.buildActivityEntry({
        note: marker,
        start: timestamp,
        categoryId,
      });
    case 'plans':
      return factories.buildPlan({
        id: getPlanId(selectUserId(device.getState()), factories.TEST_DATE),
        blocks: [factories.buildPlanBlock({id: marker, categoryId})],
      });
  }
}

async function saveVersion(
  device: Device,
  collection: CollectionName,
  draft: SyncedRecord,
  origin: ChangeOrigin = 'user',
): Promise<SavedVersion[]> {
  const getQueuedRecord = () =>
    device.getState().replica.collections[collection].queue[draft.id]?.record;
  const queuedRecord = getQueuedRecord();
  const replacedRecord =
    queuedRecord ?? selectRecord(device.getState(), collection, draft.id);
  await device.dispatch(
    updateRecords(() => ({[collection]: [draft]}), {[collection]: origin}),
  );
  if (origin === 'generated' && getQueuedRecord() === queuedRecord) {
    return [];
  }
  const record = {...draft, updatedAt: getQueuedRecord().updatedAt};
  return [{collection, record, replacedRecord, origin}];
}

export function editRecord(
  device: Device,
  id: string,
  content: RecordContent,
): Promise<SavedVersion[]> {
  return saveVersion(device, content.collection, {
    ...buildUniqueRecord(device, content),
    id,
  });
}

function findTarget(
  device: Device,
  collection: CollectionName,
  recordIndex: number,
): SyncedRecord | undefined {
  const records = Object.values(selectPartitions(device.getState(), collection))
    .flatMap(partition => listLiveRecords(partition))
    .filter(({id}) => !INITIAL_ENTRY_IDS.has(id));
  return records[recordIndex % records.length];
}

export async function applyChange(
  device: Device,
  change: Change,
): Promise<SavedVersion[]> {
  switch (change.type) {
    case 'create':
      return saveVersion(
        device,
        change.collection,
        buildUniqueRecord(device, change),
      );
    case 'edit': {
      const target = findTarget(device, change.collection, change.recordIndex);
      return target
        ? editRecord(device, target.id, change)
        : applyChange(device, {...change, type: 'create'});
    }
    case 'delete': {
      const target = findTarget(device, change.collection, change.recordIndex);
      return target
        ? saveVersion(device, change.collection, {...target, deleted: true})
        : [];
    }
    case 'completeBlock': {
      const id = getBlockEntryId(
        selectUserId(device.getState()),
        String(change.recordIndex),
      );
      return editRecord(device, id, {...change, collection: 'activityEntries'});
    }
    case 'generatePlan': {
      const plan = buildUniqueRecord(device, {
        collection: 'plans',
        recordIndex: 0,
        date: factories.TEST_DATE,
      });
      return saveVersion(device, 'plans', plan, 'generated');
    }
  }
}
