import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {buildPreview} from '../../dev/preview/build';

/** Builds the preview once for all workers, and returns the teardown function. */
export default async function setUpPreview(): Promise<() => Promise<void>> {
  const outputDirectory = await mkdtemp(
    path.join(tmpdir(), 'evenday-preview-'),
  );
  await buildPreview(outputDirectory);
  process.env.PREVIEW_BUILD_DIRECTORY = outputDirectory;
  return () => rm(outputDirectory, {recursive: true});
}
