import {test as baseTest} from '@playwright/test';
import express from 'express';
import type {AddressInfo} from 'node:net';

import {getLoopbackUrl} from '../../dev/backend/configuration';
import {startPreviewServer} from '../../dev/preview/previewServer';
import {startTestServer, type TestServer} from '../server/startTestServer';

interface WorkerFixtures {
  server: TestServer;
  previewUrl: string;
}

const SERVER_STARTUP_TIMEOUT_MS = 300_000;

/** Each Playwright worker has its own API server and preview server. */
export const test = baseTest.extend<object, WorkerFixtures>({
  server: [
    async ({}, provide) => {
      const server = await startTestServer();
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
