import {startTestServer, type TestServer} from '../server/startTestServer';

/** Runs the real server around the calling file's tests. The result is filled in before the first test. */
export function setUpServer(): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer());
  });
  afterAll(() => server.stop());
  return server;
}
