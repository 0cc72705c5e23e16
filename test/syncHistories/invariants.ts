import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import sortBy from 'lodash/sortBy';
import assert from 'node:assert/strict';

import {selectPartitions} from '../../src/store/records/selectors';
import {selectSyncStatus} from '../../src/store/sync/selectors';
import type {RootState} from '../../src/store/types';
import {COLLECTION_NAMES} from '../../src/sync/replica';
import type {RecordSet, SyncedRecord} from '../../src/types/records';
import {INITIAL_RECORDS, type SavedVersion} from './changes';

/** The server restores a category in use by changing only these two fields. */
function isSameVersion(
  first: SyncedRecord,
  second: SyncedRecord | undefined,
): boolean {
  const ignoredFields = 'archived' in first ? ['archived', 'deleted'] : [];
  return isEqual(omit(first, ignoredFields), omit(second, ignoredFields));
}

/** The device holds exactly the server's records, each in one partition. */
export function assertConverged(
  state: RootState,
  serverRecords: RecordSet,
): void {
  assert.equal(
    selectSyncStatus(state).unsentCount,
    0,
    'The queue is not empty',
  );
  for (const name of COLLECTION_NAMES) {
    const records = Object.values(selectPartitions(state, name)).flatMap(
      partition => Object.values(partition ?? {}),
    );
    assert.ok(
      isEqual(
        sortBy(records, 'id'),
        sortBy<SyncedRecord>(serverRecords[name], 'id'),
      ),
      `A device's ${name} differ from the server's`,
    );
  }
}

function assertCorrectWinner(
  versions: SavedVersion[],
  stored: SyncedRecord | undefined,
): void {
  const {collection} = versions[0];
  assert.ok(stored, `A saved record of ${collection} is lost`);
  const winner = versions.find(({record}) => isSameVersion(stored, record));
  assert.ok(
    winner,
    `The stored record of ${collection} matches no saved version`,
  );
  for (const {record, replacedRecord, origin} of versions) {
    assert.ok(
      record.updatedAt <= stored.updatedAt,
      `A newer version in ${collection} is lost`,
    );
    assert.ok(
      !isSameVersion(stored, replacedRecord),
      `A version in ${collection} superseded its own edit`,
    );
    assert.ok(
      origin !== 'user' || winner.origin === 'user',
      `A generated record in ${collection} superseded an edit`,
    );
  }
}

/** The server holds the right version of every saved record, and no other record. */
export function assertNothingLost(
  savedVersions: SavedVersion[],
  serverRecords: RecordSet,
): void {
  const storedRecords: SyncedRecord[] = Object.values(serverRecords).flat();
  const versionsById = groupBy(savedVersions, ({record}) => record.id);
  for (const [id, versions] of Object.entries(versionsById)) {
    assertCorrectWinner(
      versions,
      storedRecords.find(record => record.id === id),
    );
  }

  const initialIds = Object.values(INITIAL_RECORDS)
    .flat()
    .map(({id}) => id);
  const expectedIds = new Set([...initialIds, ...Object.keys(versionsById)]);
  assert.equal(
    storedRecords.length,
    expectedIds.size,
    'A record is duplicated',
  );
}

export function assertEntriesHaveCategories({
  activityEntries,
  categories,
}: RecordSet): void {
  for (const entry of activityEntries.filter(({deleted}) => !deleted)) {
    const category = categories.find(({id}) => id === entry.categoryId);
    assert.equal(category?.deleted, false, 'An entry has a deleted category');
  }
}
