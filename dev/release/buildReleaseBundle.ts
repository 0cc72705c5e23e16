import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';

import {BUILD_DIRECTORY, ROOT_DIRECTORY} from '../paths';

export const PLATFORMS = ['android', 'ios'] as const;

type Platform = (typeof PLATFORMS)[number];

const DEVELOPMENT_DIRECTORIES = ['bench', 'dev', 'test'];
const PLACEHOLDER_API_URL = 'https://api.evenday.example';
const BYTES_PER_MEGABYTE = 1_000_000;

function runCommand([command, ...commandArguments]: string[]): void {
  execFileSync(command, commandArguments, {
    cwd: ROOT_DIRECTORY,
    env: {EVENDAY_API_URL: PLACEHOLDER_API_URL, ...process.env},
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function getHermesCommand(): string[] {
  const binaryDirectory =
    process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
  const compilerPath = require.resolve(
    `hermes-compiler/hermesc/${binaryDirectory}/hermesc`,
  );
  // For Linux, the compiler is published only as an x86-64 binary.
  const needsEmulation = process.platform === 'linux' && process.arch !== 'x64';
  return needsEmulation ? ['qemu-x86_64', compilerPath] : [compilerPath];
}

/** Returns the paths in `sourcePaths` that must not be part of a release. */
export function findDevelopmentSources(sourcePaths: string[]): string[] {
  return sourcePaths
    .map(sourcePath => path.relative(ROOT_DIRECTORY, sourcePath))
    .filter(relativePath =>
      DEVELOPMENT_DIRECTORIES.includes(relativePath.split(path.sep)[0]),
    );
}

/**
 * Builds Hermes bytecode with the options of a Gradle release build, and
 * returns its size in megabytes.
 */
export function buildReleaseBundle(platform: Platform): number {
  const outputDirectory = path.join(BUILD_DIRECTORY, 'release', platform);
  const bundlePath = path.join(outputDirectory, 'index.js');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  mkdirSync(outputDirectory, {recursive: true});

  runCommand([
    'react-native',
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);

  const {sources} = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const developmentSources = findDevelopmentSources(sources);
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development sources: ${developmentSources.join(', ')}`,
    );
  }

  runCommand([
    ...getHermesCommand(),
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return statSync(bytecodePath).size / BYTES_PER_MEGABYTE;
}
