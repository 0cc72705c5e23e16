import type {AxiosInstance} from 'axios';

import type {components} from '../schema';

type Schemas = components['schemas'];
export type SignInResponse = Schemas['SignInResponse'];

export async function requestCode(
  http: AxiosInstance,
  body: Schemas['CodeRequest'],
): Promise<void> {
  await http.post('/auth/code/request', body);
}

export async function verifyCode(
  http: AxiosInstance,
  body: Schemas['CodeSignIn'],
): Promise<SignInResponse> {
  return (await http.post<SignInResponse>('/auth/code/verify', body)).data;
}

export async function verifyPassword(
  http: AxiosInstance,
  body: Schemas['PasswordSignIn'],
): Promise<SignInResponse> {
  return (await http.post<SignInResponse>('/auth/password', body)).data;
}

export async function rotateTokens(
  http: AxiosInstance,
  body: Schemas['RefreshTokenRequest'],
): Promise<Schemas['TokenPair']> {
  return (await http.post<Schemas['TokenPair']>('/auth/refresh', body)).data;
}

export async function revokeSession(
  http: AxiosInstance,
  body: Schemas['RefreshTokenRequest'],
): Promise<void> {
  await http.post('/auth/sign-out', body);
}
