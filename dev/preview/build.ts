import {loadConfig, runBuild} from 'metro';
import {execFile} from 'node:child_process';
import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import {promisify} from 'node:util';

import {ROOT_DIRECTORY} from '../paths';

export function loadPreviewConfig(): ReturnType<typeof loadConfig> {
  return loadConfig({config: path.join(__dirname, 'metro.config.js')});
}

export async function compileStylesheet(): Promise<string> {
  const {stdout} = await promisify(execFile)(
    'tailwindcss',
    ['--input', 'global.css'],
    {cwd: ROOT_DIRECTORY},
  );
  return stdout;
}

/** Writes a production build of the preview into `outputDirectory`. */
export async function buildPreview(outputDirectory: string): Promise<void> {
  const [stylesheet, bundle] = await Promise.all([
    compileStylesheet(),
    runBuild(await loadPreviewConfig(), {
      entry: 'dev/preview/index.ts',
      platform: 'web',
      dev: false,
      minify: false,
    }),
  ]);
  await writeFile(path.join(outputDirectory, 'tailwind.css'), stylesheet);
  await writeFile(path.join(outputDirectory, 'bundle.js'), bundle.code);
}
