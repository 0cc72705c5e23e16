import {pushRecords, type Account} from '../../../dev/backend/accounts';
import {buildGoal} from '../../../test/factories';
import {
  createAccount,
  createAccountDevice,
  launchDevice,
  syncDevices,
  type Device,
} from '../../../test/store/devices';
import {
  dropRequest,
  dropResponse,
  interceptNextRequest,
  interceptRequests,
  sendRequest,
} from '../../../test/store/network';
import {setUpServer} from '../../../test/store/setUpServer';
import {selectAppStage} from '../app/selectors';
import {selectGoals} from '../records/selectors';
import {saveRecord} from '../records/thunks';
import {signInWithPassword} from './signInThunks';
import {deleteAccount, signOut} from './signOutThunks';

const PASSWORD = 'a long password';

const server = setUpServer();
let account: Account;
let device: Device;

beforeEach(async () => {
  account = await createAccount(server);
  device = await createAccountDevice(server, account);
  await device.dispatch(saveRecord('goals', buildGoal()));
  device.adapters.storage.values.set('exercises', '{}');
  jest.spyOn(device.adapters.reminderScheduler, 'replaceSchedule');
  await device.adapters.sharing.shareFile({
    fileName: 'diary.csv',
    mimeType: 'text/csv',
    content: '',
  });
});

async function expectDeviceWiped() {
  const {storage, tokenStorage, reminderScheduler, sharing} = device.adapters;
  expect([...storage.values.keys()]).toEqual([]);
  expect(await tokenStorage.readTokens()).toBeNull();
  expect(reminderScheduler.replaceSchedule).toHaveBeenCalledWith([]);
  expect(sharing.sharedFiles).toEqual([]);
  expect(selectGoals(device.getState())).toEqual([]);
  expect(selectAppStage(device.getState())).toBe('signedOut');
}

describe('signOut', () => {
  it('wipes the device while offline', async () => {
    interceptRequests(device, dropRequest);

    await device.dispatch(signOut());

    await expectDeviceWiped();
  });

  it('wipes a store that cannot be loaded', async () => {
    device.adapters.storage.values.set('account', '{');
    device = await launchDevice(device.adapters);

    await device.dispatch(signOut());

    await expectDeviceWiped();
  });

  it('revokes the session on the server', async () => {
    const revocation = new Promise(resolve =>
      interceptRequests(device, request =>
        sendRequest(request).finally(() => resolve(null)),
      ),
    );

    await device.dispatch(signOut());
    await revocation;

    await expect(account.http.get('/account')).rejects.toMatchObject({
      status: 401,
    });
  });

  it('refuses a save that was queued behind it', async () => {
    const results = await Promise.allSettled([
      device.dispatch(signOut()),
      device.dispatch(saveRecord('goals', buildGoal())),
    ]);

    expect(results).toMatchObject([
      {status: 'fulfilled'},
      {status: 'rejected'},
    ]);
    await expectDeviceWiped();
  });

  it("keeps a pull in flight out of the next user's store", async () => {
    const nextAccount = await createAccount(server);
    await nextAccount.http.put('/account/password', {password: PASSWORD});
    await pushRecords(account, {goals: [buildGoal()]});
    interceptNextRequest(device, 'GET /sync', async request => {
      const response = await sendRequest(request);
      await device.dispatch(signOut());
      await device.dispatch(
        signInWithPassword(nextAccount.user.email, PASSWORD),
      );
      return response;
    });

    await syncDevices(device);

    expect(selectAppStage(device.getState())).toBe('eligibility');
    expect(selectGoals(device.getState())).toEqual([]);
  });
});

describe('deleteAccount', () => {
  it('wipes the device', async () => {
    await device.dispatch(deleteAccount());

    await expectDeviceWiped();
  });

  it('makes a later sign-in reject with code accountDeleted', async () => {
    await account.http.put('/account/password', {password: PASSWORD});
    await device.dispatch(deleteAccount());

    await expect(
      device.dispatch(signInWithPassword(account.user.email, PASSWORD)),
    ).rejects.toMatchObject({
      code: 'accountDeleted',
    });
  });

  it('deletes nothing while offline', async () => {
    interceptRequests(device, dropRequest);

    await expect(device.dispatch(deleteAccount())).rejects.toMatchObject({
      code: 'offline',
    });

    expect(selectGoals(device.getState())).toHaveLength(1);
  });

  it('succeeds when repeated after a lost response', async () => {
    interceptNextRequest(device, 'DELETE /account', dropResponse);
    await expect(device.dispatch(deleteAccount())).rejects.toMatchObject({
      code: 'offline',
    });

    await device.dispatch(deleteAccount());

    await expectDeviceWiped();
  });

  it('on another device wipes this one at its next sync', async () => {
    await account.http.delete('/account');

    await syncDevices(device);

    await expectDeviceWiped();
  });
});
