import {createStoredAccount} from '../../src/store/account/accountSlice';
import {writeObjects} from '../../src/store/persistence/jsonStorage';
import {createInitialValues} from '../../src/store/persistence/readSnapshot';
import {writeReplica} from '../../src/store/persistence/writeReplica';
import {mergeServerRecords} from '../../src/sync/merge';
import {createRecordSet, EMPTY_REPLICA} from '../../src/sync/replica';
import type {Adapters, SessionTokens} from '../../src/types/adapters';
import type {RecordSet, User} from '../../src/types/records';
import {MS_PER_SECOND} from '../../src/utils/dates';
import {TEST_NOW} from '../factories';

const CREATED_AT = '2026-01-01T00:00:00.000Z';

export const TEST_USER: User = {
  id: '7b0c5f0e-3a52-4c1d-9e0a-6f2d8b1c4a90',
  email: 'sam@example.com',
  createdAt: CREATED_AT,
  eligibleAt: CREATED_AT,
  disclaimerAcceptedAt: CREATED_AT,
  baselineStart: null,
  timezone: 'UTC',
  deletionRequestedAt: null,
  hasPassword: false,
};

export interface DeviceSeed {
  user?: Partial<User>;
  records?: Partial<RecordSet>;
  tokens?: SessionTokens;
}

/** Returns an unsigned JWT, which the app can decode and a real server refuses. */
export function buildAccessToken(expiresAt: string): string {
  const exp = Date.parse(expiresAt) / MS_PER_SECOND;
  const payload = JSON.stringify({iat: exp - 15 * 60, exp});
  return `e30.${Buffer.from(payload).toString('base64url')}.`;
}

/** Stores a signed-in, onboarded user whose `records` are already synced. */
export async function seedDevice(
  {storage, tokenStorage}: Pick<Adapters, 'storage' | 'tokenStorage'>,
  seed: DeviceSeed = {},
): Promise<void> {
  const account = createStoredAccount({...TEST_USER, ...seed.user});
  const records = {...createRecordSet(() => []), ...seed.records};
  await writeObjects(storage, createInitialValues(account));
  await writeReplica(storage, EMPTY_REPLICA, {
    collections: mergeServerRecords(EMPTY_REPLICA.collections, records),
    cursor: {since: 0, lastSyncedAt: TEST_NOW},
  });
  await tokenStorage.writeTokens(
    seed.tokens ?? {
      accessToken: buildAccessToken('2100-01-01T00:00:00.000Z'),
      refreshToken: 'seeded-refresh-token',
    },
  );
}
