import {test as baseTest} from '@playwright/test';
import express from 'express';
import type {AddressInfo} from 'node:net';

import {getLoopbackUrl} from '../../dev/backend/configuration';
import {startPreviewServer} from '../../dev/preview/previewServer';
import {startTestServer, type TestServer} from '../server/startTestServer';

interface WorkerFixtures {
  /** Further `EVENDAY_*` variables, which a spec file can set with `test.use`. */
  serverSettings: Record<string, string>;
  server: TestServer;
  previewUrl: string;
}

const SERVER_STARTUP_TIMEOUT_MS = 300_000;

/** Each Playwright worker has its own API server and preview server. */
export const test = baseTest.extend<object, WorkerFixtures>({
  serverSettings: [{}, {scope: 'worker', option: true}],
  server: [
    async ({serverSettings}, provide) => {
      const server = await startTestServer(serverSettings);
      await provide(server);
      await server.stop();
    },
    {scope: 'worker', timeout: SERVER_STARTUP_TIMEOUT_MS},
  ],
  previewUrl: [
    async ({server}, provide) => {
      const previewServer = await startPreviewServer({
        port: 0,
        apiUrl: server.apiUrl,
        buildHandler: express.static(
          String(process.env.PREVIEW_BUILD_DIRECTORY),
        ),
      });
      await provide(
        getLoopbackUrl((previewServer.address() as AddressInfo).port),
      );
      previewServer.close();
    },
    {scope: 'worker'},
  ],
  baseURL: ({previewUrl}, provide) => provide(previewUrl),
});
