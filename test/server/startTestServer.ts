import getPort from 'get-port';
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {
  type Backend,
  buildMailCatcherArguments,
  buildServerEnvironment,
  getLoopbackUrl,
  LOOPBACK_HOST,
} from '../../dev/backend/configuration';
import {prepareDatabase, runFlask} from '../../dev/backend/flask';
import {waitForBackend} from '../../dev/backend/readiness';
import {ROOT_DIRECTORY, SERVER_DIRECTORY} from '../../dev/paths';

/** Every test connects from the loopback address, so all count as one client. */
const PER_CLIENT_RATE_LIMIT = '1000000 per hour';

export interface TestServer extends Backend {
  /** Runs a Flask command on this server's database and returns its output. */
  runFlaskCommand(commandArguments: string[]): Promise<string>;
  stop(): Promise<void>;
}

/** Returns a function that terminates the process and waits for its exit. */
function startProcess(
  command: string,
  commandArguments: string[],
  environment: Record<string, string> = {},
): () => Promise<unknown> {
  const child = spawn(command, commandArguments, {
    cwd: SERVER_DIRECTORY,
    env: {...process.env, ...environment},
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exit = once(child, 'exit');
  return () => {
    child.kill();
    return exit;
  };
}

/** Starts the real server on a temporary SQLite database, with a mail catcher. */
export async function startTestServer(): Promise<TestServer> {
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'evenday-server-'));
  const apiPort = await getPort({host: LOOPBACK_HOST});
  const smtpPort = await getPort({host: LOOPBACK_HOST});
  const mailPort = await getPort({host: LOOPBACK_HOST});
  const environment = {
    ...buildServerEnvironment(smtpPort),
    EVENDAY_DATA_DIRECTORY: dataDirectory,
    // An empty value overrides any address that the shell exports.
    EVENDAY_DATABASE_URL: '',
    EVENDAY_REDIS_URL: '',
    EVENDAY_CODE_LIMIT_PER_CLIENT: PER_CLIENT_RATE_LIMIT,
    EVENDAY_SIGN_IN_LIMIT_PER_CLIENT: PER_CLIENT_RATE_LIMIT,
  };

  await prepareDatabase(environment);
  const stopMailCatcher = startProcess(
    path.join(ROOT_DIRECTORY, 'node_modules/.bin/maildev'),
    buildMailCatcherArguments(smtpPort, mailPort),
  );
  const stopApi = startProcess(
    'poetry',
    [
      'run',
      'gunicorn',
      `--bind=${LOOPBACK_HOST}:${apiPort}`,
      '--log-level=warning',
    ],
    environment,
  );

  const server: TestServer = {
    apiUrl: getLoopbackUrl(apiPort),
    mailUrl: getLoopbackUrl(mailPort),
    runFlaskCommand: commandArguments =>
      runFlask(commandArguments, environment),
    async stop() {
      await Promise.all([stopApi(), stopMailCatcher()]);
      await rm(dataDirectory, {recursive: true});
    },
  };
  try {
    await waitForBackend(server);
  } catch (error) {
    await server.stop();
    throw error;
  }
  return server;
}
