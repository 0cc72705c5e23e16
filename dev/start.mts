/** `npm run dev`: runs every process that development needs, until Ctrl-C. */
import {concurrently} from 'concurrently';

import {
  buildMailCatcherArguments,
  buildServerEnvironment,
  getLoopbackUrl,
  LOOPBACK_HOST,
} from './backend/configuration';
import {prepareDatabase} from './backend/flask';
import {waitForBackend, waitForUrls} from './backend/readiness';
import {DEMO_ACCOUNTS, DEMO_PASSWORD, seedDemoAccounts} from './demoAccounts';
import {SERVER_DIRECTORY} from './paths';
import {DEVELOPMENT_BACKEND, PORTS} from './ports';

const PREVIEW_BUILD_TIMEOUT_MS = 1_200_000;

// 0.0.0.0 lets a phone on the same network reach the API.
const apiHost = process.env.EVENDAY_DEV_HOST ?? LOOPBACK_HOST;
const previewUrl = getLoopbackUrl(PORTS.preview);
const serverEnvironment = buildServerEnvironment(PORTS.smtp);

const SERVER_COMMANDS = [
  {
    name: 'api',
    command: `poetry run gunicorn --reload --bind=${apiHost}:${PORTS.api}`,
  },
  {
    name: 'worker',
    command: 'poetry run celery --app=evenday.worker --quiet worker',
  },
  {
    name: 'beat',
    command: 'poetry run celery --app=evenday.worker --quiet beat',
  },
].map(command => ({...command, cwd: SERVER_DIRECTORY, env: serverEnvironment}));

const NODE_COMMANDS = [
  {
    name: 'mail',
    command: `maildev ${buildMailCatcherArguments(PORTS.smtp, PORTS.mail).join(' ')}`,
  },
  {
    name: 'metro',
    command: `react-native start --no-interactive --port=${PORTS.metro}`,
  },
  {name: 'preview', command: 'tsx dev/preview/serve.ts'},
];

function printAddresses(): void {
  const accountLines = DEMO_ACCOUNTS.map(
    ({email, description}) => `  ${email.padEnd(20)}${description}`,
  );
  console.log(`
Evenday is running. Ctrl-C stops everything.

  Browser preview     ${previewUrl}
  Mailed codes        ${DEVELOPMENT_BACKEND.mailUrl}
  API                 ${DEVELOPMENT_BACKEND.apiUrl}
  Metro, for a phone  ${getLoopbackUrl(PORTS.metro)}

Demo accounts, with the password ${DEMO_PASSWORD}. Delete server/instance/ to reset them.

${accountLines.join('\n')}
`);
}

async function prepareDemo(): Promise<void> {
  await waitForBackend(DEVELOPMENT_BACKEND);
  await seedDemoAccounts(DEVELOPMENT_BACKEND, new Date());
  console.log('\nBuilding the preview. The first build takes a few minutes.');
  await waitForUrls(
    [`${previewUrl}/preview/bundle.js`],
    PREVIEW_BUILD_TIMEOUT_MS,
  );
  printAddresses();
}

async function startDevelopment(): Promise<void> {
  await prepareDatabase(serverEnvironment);
  const {commands, result} = concurrently(
    [...SERVER_COMMANDS, ...NODE_COMMANDS],
    {
      killOthersOn: ['success', 'failure'],
      padPrefix: true,
      prefixColors: 'auto',
    },
  );
  prepareDemo().catch(error => {
    console.error(error);
    commands.forEach(command => command.kill());
  });
  // Exiting also cancels a readiness check that is still polling.
  process.exit(
    await result.then(
      () => 0,
      () => 1,
    ),
  );
}

startDevelopment();
