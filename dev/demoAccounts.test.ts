import {TEST_NOW} from '../test/factories';
import {startTestServer, type TestServer} from '../test/server/startTestServer';
import {pullRecords, signInWithCode} from './backend/accounts';
import {DEMO_PASSWORD, seedDemoAccounts} from './demoAccounts';

const LATER_DATE = new Date('2026-01-20T12:00:00.000Z');
const SETUP_TIMEOUT_MS = 300_000;

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
  await seedDemoAccounts(server, new Date(TEST_NOW));
}, SETUP_TIMEOUT_MS);

afterAll(() => server.stop());

test('a demo account accepts the demo password', async () => {
  const response = await fetch(`${server.apiUrl}/auth/password`, {
    method: 'POST',
    headers: {'Content-Type': 'application/json'},
    body: JSON.stringify({email: 'new@example.com', password: DEMO_PASSWORD}),
  });

  expect(response.status).toBe(200);
});

test('seeding again on a later date changes no record', async () => {
  const account = await signInWithCode(server, 'day6@example.com');
  const records = await pullRecords(account);

  await seedDemoAccounts(server, LATER_DATE);

  expect(records.painEntries).not.toEqual([]);
  expect(await pullRecords(account)).toEqual(records);
});

test('seeding skips a deleted demo account', async () => {
  const {http} = await signInWithCode(server, 'day3@example.com');
  await http.delete('/account');

  await expect(seedDemoAccounts(server, LATER_DATE)).resolves.toBeUndefined();
});
