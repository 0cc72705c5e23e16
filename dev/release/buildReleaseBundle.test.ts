import path from 'node:path';

import {ROOT_DIRECTORY} from '../paths';
import {findDevelopmentSources} from './buildReleaseBundle';

test.each([
  'bench/report.ts',
  'dev/standIns/fakePushGateway.ts',
  'test/factories.ts',
])('%s is a development source', relativePath => {
  expect(
    findDevelopmentSources([path.join(ROOT_DIRECTORY, relativePath)]),
  ).toEqual([relativePath]);
});

test.each(['src/App.tsx', 'node_modules/library/dev/index.js'])(
  '%s may be part of a release',
  relativePath => {
    expect(
      findDevelopmentSources([path.join(ROOT_DIRECTORY, relativePath)]),
    ).toEqual([]);
  },
);
