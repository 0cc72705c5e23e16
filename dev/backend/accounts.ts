/** Creates and fills accounts through the public API, for the demo and for tests. */
import axios, {type AxiosInstance} from 'axios';
import chunk from 'lodash/chunk';
import mergeWith from 'lodash/mergeWith';

import type {components} from '../../src/api/schema';
import {MAX_PUSH_RECORD_COUNT} from '../../src/constants/sync';
import {COLLECTION_NAMES} from '../../src/sync/replica';
import type {SessionTokens} from '../../src/types/adapters';
import type {RecordSet} from '../../src/types/records';
import type {Backend} from './configuration';
import {readMailedCode} from './mailbox';

type Schemas = components['schemas'];

export interface Account {
  user: Schemas['User'];
  tokens: SessionTokens;
  /** Sends requests with the access token of `tokens`. */
  http: AxiosInstance;
}

/** Starts a new session. The first sign-in of `email` creates its account. */
export async function signInWithCode(
  backend: Backend,
  email: string,
): Promise<Account> {
  const http = axios.create({baseURL: backend.apiUrl, proxy: false});
  await http.post('/auth/code/request', {email});
  const code = await readMailedCode(backend, email);
  const {data} = await http.post<Schemas['SignInResponse']>(
    '/auth/code/verify',
    {email, code},
  );
  const {user, ...tokens} = data;
  http.defaults.headers.common.Authorization = `Bearer ${tokens.accessToken}`;
  return {user, tokens, http};
}

export async function completeOnboarding(
  account: Account,
  now: Date,
): Promise<Account> {
  const {data: user} = await account.http.patch<Schemas['User']>('/account', {
    eligibleAt: now.toISOString(),
    disclaimerAcceptedAt: now.toISOString(),
  });
  return {...account, user};
}

export async function pushRecords(
  {http}: Account,
  records: Partial<RecordSet>,
): Promise<void> {
  for (const collection of COLLECTION_NAMES) {
    for (const batch of chunk<unknown>(
      records[collection],
      MAX_PUSH_RECORD_COUNT,
    )) {
      const {data} = await http.post<Schemas['PushResponse']>('/sync', {
        [collection]: batch,
      });
      const refusal = data.results.find(({status}) => status === 'refused');
      if (refusal !== undefined) {
        throw new Error(
          `POST /sync refused a record: ${JSON.stringify(refusal)}`,
        );
      }
    }
  }
}

/** Returns every stored record of the account, tombstones included. */
export async function pullRecords(
  account: Account,
  since = 0,
): Promise<RecordSet> {
  const {data} = await account.http.get<Schemas['PullResponse']>('/sync', {
    params: {since},
  });
  const {hasMore, nextSince, ...records} = data;
  return hasMore
    ? mergeWith(
        records,
        await pullRecords(account, nextSince),
        (earlier, later) => [...earlier, ...later],
      )
    : records;
}
