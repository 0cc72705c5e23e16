import times from 'lodash/times';

import {
  buildActivityEntry,
  buildCategory,
  buildPlan,
  buildPlanBlock,
  TEST_NOW,
} from '../../test/factories';
import type {RecordSet} from '../types/records';
import {createPushBatch, enqueueRecords} from './queue';
import {createCollections, createRecordSet, EMPTY_REPLICA} from './replica';

function buildBatch(pending: Partial<RecordSet>) {
  const records: RecordSet = {...createRecordSet(() => []), ...pending};
  return createPushBatch(
    createCollections(name =>
      enqueueRecords(
        EMPTY_REPLICA.collections[name],
        records[name],
        'user',
        new Date(TEST_NOW),
      ),
    ),
  );
}

describe('createPushBatch', () => {
  it('returns null for an empty queue', () => {
    expect(buildBatch({})).toBeNull();
  });

  it('takes at most 500 records, categories first', () => {
    const batch = buildBatch({
      activityEntries: times(600, () => buildActivityEntry()),
      categories: [buildCategory()],
    });

    expect(batch?.categories).toHaveLength(1);
    expect(batch?.activityEntries).toHaveLength(499);
  });

  it('stays under 2 MB with large records', () => {
    const blocks = times(200, () => buildPlanBlock());

    const batch = buildBatch({plans: times(100, () => buildPlan({blocks}))});

    expect(Buffer.byteLength(JSON.stringify(batch))).toBeLessThan(2_000_000);
  });
});
