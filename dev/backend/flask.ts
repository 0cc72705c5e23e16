import {execFile} from 'node:child_process';
import {promisify} from 'node:util';

import {SERVER_DIRECTORY} from '../paths';

/** Returns the command's standard output; rejects on a non-zero exit status. */
export async function runFlask(
  commandArguments: string[],
  environment: Record<string, string>,
): Promise<string> {
  const {stdout} = await promisify(execFile)(
    'poetry',
    ['run', 'flask', ...commandArguments],
    {cwd: SERVER_DIRECTORY, env: {...process.env, ...environment}},
  );
  return stdout;
}

/** Migrates the database and loads the exercise library. Both steps are idempotent. */
export async function prepareDatabase(
  environment: Record<string, string>,
): Promise<void> {
  await runFlask(['db', 'upgrade'], environment);
  await runFlask(['exercises', 'import-bundled'], environment);
}
