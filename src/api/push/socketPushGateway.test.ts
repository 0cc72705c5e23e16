import {pushRecords, type Account} from '../../../dev/backend/accounts';
import {buildGoal} from '../../../test/factories';
import {createAccount} from '../../../test/store/devices';
import {setUpServer} from '../../../test/store/setUpServer';
import type {PushGateway} from '../../types/adapters';
import {createSocketPushGateway} from './socketPushGateway';

const server = setUpServer();
let account: Account;
let gateway: PushGateway;

beforeEach(async () => {
  account = await createAccount(server);
  gateway = createSocketPushGateway(server.apiUrl);
});

afterEach(() => gateway.registerToken(null));

async function expectPullDueAfter(runAction: () => unknown) {
  const message = new Promise(resolve => gateway.onMessage(resolve));
  await runAction();
  expect(await message).toEqual({type: 'pullDue'});
}

const registerValidToken = () =>
  gateway.registerToken(account.tokens.accessToken);
const pushGoal = () => pushRecords(account, {goals: [buildGoal()]});

it('signals a pull on connect, and after a push by another device', async () => {
  await expectPullDueAfter(registerValidToken);

  await expectPullDueAfter(pushGoal);
});

it('signals a pull when its token is refused, and connects with the next token', async () => {
  await expectPullDueAfter(() => gateway.registerToken('expired'));
  await expectPullDueAfter(registerValidToken);

  await expectPullDueAfter(pushGoal);
});

it('connects again after a disconnect', async () => {
  await expectPullDueAfter(registerValidToken);
  gateway.registerToken(null);
  await expectPullDueAfter(registerValidToken);

  await expectPullDueAfter(pushGoal);
});

it('signals a pull when the server closes the socket of a deleted account', async () => {
  await expectPullDueAfter(registerValidToken);

  await expectPullDueAfter(() => account.http.delete('/account'));
});
