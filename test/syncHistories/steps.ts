/** The generator of random three-device histories. */
import * as fc from 'fast-check';

import {COLLECTION_NAMES} from '../../src/sync/replica';
import {MS_PER_HOUR, MS_PER_MINUTE} from '../../src/utils/dates';

const DEVICE_COUNT = 3;

/** With the initial records, launch loads the first of these months and not the others. */
const date = fc.constantFrom('2026-01-10', '2025-06-30', '2025-07-01');
const collection = fc.constantFrom(...COLLECTION_NAMES);
/** A small range, so that devices often change the same record. */
const recordIndex = fc.nat(2);

function createStep<const Type extends string, Fields>(
  type: Type,
  fields: {[Name in keyof Fields]: fc.Arbitrary<Fields[Name]>},
) {
  return fc.record(fields).map(values => ({type, ...values}));
}

const change = fc.oneof(
  createStep('create', {collection, recordIndex, date}),
  {weight: 3, arbitrary: createStep('edit', {collection, recordIndex, date})},
  createStep('delete', {collection, recordIndex}),
  createStep('completeBlock', {recordIndex, date}),
  createStep('generatePlan', {}),
);

const sync = createStep('sync', {
  fault: fc.constantFrom(
    'none',
    'offline',
    'lostResponse',
    'repeatedRequest',
    'serverError',
  ),
  faultRequestIndex: fc.nat(2),
  editsDuringPush: fc.boolean(),
});

const action = fc.oneof(
  {weight: 8, arbitrary: change},
  {weight: 5, arbitrary: sync},
  createStep('advanceClock', {}),
  createStep('restart', {}),
  createStep('crashLater', {writeCount: fc.nat(4)}),
  createStep('replayFirstPush', {}),
);

export const history = fc.record({
  clockOffsetsMs: fc.array(
    fc.constantFrom(0, 9 * MS_PER_MINUTE, -30 * MS_PER_HOUR, 30 * MS_PER_HOUR),
    {
      minLength: DEVICE_COUNT,
      maxLength: DEVICE_COUNT,
    },
  ),
  steps: fc.array(fc.record({deviceIndex: fc.nat(DEVICE_COUNT - 1), action}), {
    maxLength: 60,
    size: 'max',
  }),
});

type ValueOf<Generator> =
  Generator extends fc.Arbitrary<infer Value> ? Value : never;
export type Change = ValueOf<typeof change>;
export type SyncStep = ValueOf<typeof sync>;
export type Action = ValueOf<typeof action>;
export type History = ValueOf<typeof history>;
