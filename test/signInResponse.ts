import type {SignInResponse} from '../src/api/auth/authService';
import {buildAccessToken, TEST_USER} from './store/seedDevice';

export function buildSignInResponse(): SignInResponse {
  return {
    user: TEST_USER,
    accessToken: buildAccessToken('2100-01-01T00:00:00.000Z'),
    refreshToken: 'issued-refresh-token',
  };
}
