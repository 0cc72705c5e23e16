/** Serves a development build of the preview. A page reload picks up edits. */
import {Router} from 'express';
import {createConnectMiddleware} from 'metro';

import {DEVELOPMENT_BACKEND, PORTS} from '../ports';
import {compileStylesheet, loadPreviewConfig} from './build';
import {startPreviewServer} from './previewServer';

async function servePreview(): Promise<void> {
  const metro = await createConnectMiddleware(await loadPreviewConfig());
  const buildHandler = Router()
    .get('/tailwind.css', async (_request, response) => {
      response.type('css').send(await compileStylesheet());
    })
    .get('/bundle.js', (request, response, next) => {
      request.url = '/dev/preview/index.bundle?platform=web&dev=true';
      metro.metroServer.processRequest(request, response, next);
    });

  await startPreviewServer({
    port: PORTS.preview,
    apiUrl: DEVELOPMENT_BACKEND.apiUrl,
    buildHandler,
  });
}

servePreview();
