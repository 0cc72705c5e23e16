import express, {type RequestHandler} from 'express';
import {createProxyMiddleware} from 'http-proxy-middleware';
import {once} from 'node:events';
import type {Server} from 'node:http';
import path from 'node:path';

import {LOOPBACK_HOST} from '../backend/configuration';
import {ROOT_DIRECTORY} from '../paths';

const PUBLIC_DIRECTORY = path.join(__dirname, 'public');
const FONT_DIRECTORY = path.join(ROOT_DIRECTORY, 'src/assets/fonts');

interface PreviewServerOptions {
  port: number;
  apiUrl: string;
  /** Serves `/bundle.js` and `/tailwind.css`. */
  buildHandler: RequestHandler;
}

/** Serves the preview at `/` and `/preview/`, and proxies every other path to `apiUrl`. */
export async function startPreviewServer({
  port,
  apiUrl,
  buildHandler,
}: PreviewServerOptions): Promise<Server> {
  const apiProxy = createProxyMiddleware({target: apiUrl});
  const server = express()
    .get('/', express.static(PUBLIC_DIRECTORY))
    .use(
      '/preview',
      express.static(PUBLIC_DIRECTORY),
      express.static(FONT_DIRECTORY),
      buildHandler,
    )
    .use(apiProxy)
    .listen(port, LOOPBACK_HOST)
    .on('upgrade', apiProxy.upgrade);
  await once(server, 'listening');
  return server;
}
