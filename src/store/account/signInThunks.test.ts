import {
  completeOnboarding,
  pullRecords,
  pushRecords,
  signInWithCode,
  type Account,
} from '../../../dev/backend/accounts';
import {readMailedCode} from '../../../dev/backend/mailbox';
import {createTestAdapters} from '../../../test/adapters/createTestAdapters';
import {buildPainEntry, TEST_DATE, TEST_NOW} from '../../../test/factories';
import {
  createAccount,
  createAccountDevice,
  launchDevice,
  syncDevices,
  type Device,
} from '../../../test/store/devices';
import {buildLoggedDays} from '../../../test/store/loggedDays';
import {
  dropRequest,
  interceptNextRequest,
  interceptRequests,
  sendRequest,
} from '../../../test/store/network';
import {setUpServer} from '../../../test/store/setUpServer';
import {selectAppStage} from '../app/selectors';
import {selectFullDiary} from '../entries/selectors';
import {selectBaselineProgress} from '../guidance/guidanceSlice';
import {saveRecords} from '../records/thunks';
import {acceptDisclaimer, confirmEligible} from './onboardingThunks';
import {setPassword} from './profileThunks';
import {selectExpiredSession, selectUser} from './selectors';
import {requestCode, signInWithPassword, verifyCode} from './signInThunks';

const server = setUpServer();
let account: Account;
let device: Device;

beforeEach(async () => {
  account = await createAccount(server);
  device = await launchDevice(createTestAdapters(server.apiUrl));
});

const getStage = () => selectAppStage(device.getState());

async function signIn({user: {email}}: Account) {
  await device.dispatch(requestCode(email));
  await device.dispatch(verifyCode(email, await readMailedCode(server, email)));
}

it('accepts a padded upper-case address and a code with a space', async () => {
  const typedEmail = ` ${account.user.email.toUpperCase()} `;
  await device.dispatch(requestCode(typedEmail));
  const code = await readMailedCode(server, account.user.email);

  await device.dispatch(
    verifyCode(typedEmail, `${code.slice(0, 3)} ${code.slice(3)}`),
  );

  expect(selectUser(device.getState())?.id).toBe(account.user.id);
});

it('signs in although the reminders cannot be cancelled', async () => {
  jest
    .spyOn(device.adapters.reminderScheduler, 'replaceSchedule')
    .mockRejectedValue(new Error('Scheduler unavailable'));

  await signIn(account);

  expect(getStage()).toBe('eligibility');
});

it('signs in with a password that another device set', async () => {
  const otherDevice = await createAccountDevice(server, account);
  await otherDevice.dispatch(setPassword('a long password'));

  await device.dispatch(
    signInWithPassword(account.user.email, 'a long password'),
  );

  expect(getStage()).toBe('eligibility');
  expect(selectUser(otherDevice.getState())?.hasPassword).toBe(true);
});

it.each([
  ['invalidInput', requestCode('not an address')],
  ['codeExpired', verifyCode('sam@example.com', '123456')],
  ['invalidCredentials', signInWithPassword('sam@example.com', 'wrong')],
])('rejects with code %s', async (code, action) => {
  await expect(device.dispatch(action)).rejects.toMatchObject({code});
});

it('sends an onboarding step taken while the previous one was being sent', async () => {
  await signIn(account);
  await device.dispatch(confirmEligible());
  interceptNextRequest(device, 'PATCH /account', async request => {
    await device.dispatch(acceptDisclaimer());
    return sendRequest(request);
  });

  await syncDevices(device, device);

  expect((await account.http.get('/account')).data).toMatchObject({
    eligibleAt: TEST_NOW,
    disclaimerAcceptedAt: TEST_NOW,
  });
});

describe('a new device of an onboarded user', () => {
  beforeEach(async () => {
    await completeOnboarding(account, new Date(TEST_NOW));
    await pushRecords(account, buildLoggedDays([TEST_DATE]));
    await signIn(account);
  });

  it('stays in the first download after a failed pull and a restart', async () => {
    interceptRequests(device, dropRequest);
    await syncDevices(device);

    device = await launchDevice(device.adapters);

    expect(getStage()).toBe('firstDownload');
  });

  it('is ready, with its baseline computed, after the first pull', async () => {
    await syncDevices(device);

    expect(getStage()).toBe('ready');
    expect(selectBaselineProgress(device.getState()).dayCount).toBe(1);
  });
});

describe('after a refused refresh with 3 unsent entries', () => {
  beforeEach(async () => {
    device = await createAccountDevice(server, account);
    await device.dispatch(
      saveRecords({
        painEntries: [1, 2, 3].map(level => buildPainEntry({level})),
      }),
    );
    await account.http.post('/auth/sign-out', {
      refreshToken: account.tokens.refreshToken,
    });
    await syncDevices(device);
  });

  it('asks for a sign-in and keeps the entries across a restart', async () => {
    device = await launchDevice(device.adapters);

    expect(getStage()).toBe('signedOut');
    expect(selectExpiredSession(device.getState())).toEqual({
      email: account.user.email,
      unsentCount: 3,
    });
  });

  it('uploads each entry once when the same user signs in', async () => {
    await signIn(account);
    await syncDevices(device);

    const {painEntries} = await pullRecords(
      await signInWithCode(server, account.user.email),
    );
    expect(painEntries).toHaveLength(3);
  });

  it('wipes them when the sign-in reports their account as deleted', async () => {
    const {http} = await signInWithCode(server, account.user.email);
    await http.delete('/account');

    await expect(signIn(account)).rejects.toMatchObject({
      code: 'accountDeleted',
    });

    expect(device.adapters.storage.values.size).toBe(0);
  });

  it('keeps them when the sign-in reports another account as deleted', async () => {
    const otherAccount = await createAccount(server);
    await otherAccount.http.delete('/account');

    await expect(signIn(otherAccount)).rejects.toMatchObject({
      code: 'accountDeleted',
    });

    expect(selectExpiredSession(device.getState())?.unsentCount).toBe(3);
  });

  it('gives none of them to another user', async () => {
    const otherAccount = await createAccount(server);
    await signIn(otherAccount);
    await syncDevices(device);
    device = await launchDevice(device.adapters);

    expect(selectFullDiary(device.getState()).diary.painEntries).toEqual([]);
    expect((await pullRecords(otherAccount)).painEntries).toEqual([]);
  });
});
