import {buildReleaseBundle, PLATFORMS} from './buildReleaseBundle';

for (const platform of PLATFORMS) {
  const megabytes = buildReleaseBundle(platform);
  console.log(
    `build/release/${platform}: ${megabytes.toFixed(2)} MB of bytecode`,
  );
}
