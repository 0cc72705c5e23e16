import type {AxiosInstance} from 'axios';

import type {RecordSet} from '../../types/records';
import type {components} from '../schema';

type PullResponse = components['schemas']['PullResponse'];
export type PushResponse = components['schemas']['PushResponse'];

/** Longer than the default, to allow for a full page on a slow connection. */
const SYNC_TIMEOUT_MS = 60_000;

export async function pullRecords(
  http: AxiosInstance,
  since: number,
): Promise<PullResponse> {
  const config = {params: {since}, timeout: SYNC_TIMEOUT_MS};
  return (await http.get<PullResponse>('/sync', config)).data;
}

export async function pushRecords(
  http: AxiosInstance,
  batch: RecordSet,
): Promise<PushResponse> {
  const config = {timeout: SYNC_TIMEOUT_MS};
  return (await http.post<PushResponse>('/sync', batch, config)).data;
}
