import type {AxiosInstance} from 'axios';

import type {User} from '../../types/records';
import type {components} from '../schema';

export type AccountUpdate = components['schemas']['AccountUpdate'];

export async function fetchAccount(http: AxiosInstance): Promise<User> {
  return (await http.get<User>('/account')).data;
}

export async function patchAccount(
  http: AxiosInstance,
  body: AccountUpdate,
): Promise<User> {
  return (await http.patch<User>('/account', body)).data;
}

export async function putPassword(
  http: AxiosInstance,
  body: components['schemas']['PasswordUpdate'],
): Promise<void> {
  await http.put('/account/password', body);
}

export async function requestAccountDeletion(
  http: AxiosInstance,
): Promise<void> {
  await http.delete('/account');
}
