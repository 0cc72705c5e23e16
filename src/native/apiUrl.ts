import trimEnd from 'lodash/trimEnd';
import {Platform} from 'react-native';

const DEVELOPMENT_PORT = 8000;
/** The Android emulator's alias for the loopback interface of its host. */
const ANDROID_EMULATOR_HOST = '10.0.2.2';

/** `configuredUrl` is the value of `EVENDAY_API_URL` when the bundle was built. */
export function resolveApiUrl(
  configuredUrl: string | undefined,
  isDebugBuild: boolean,
): string {
  const url = trimEnd(configuredUrl?.trim(), '/');
  if (!isDebugBuild && !url.startsWith('https://')) {
    throw new Error(
      `EVENDAY_API_URL must be an https:// URL in a release build, received "${url}"`,
    );
  }
  const developmentHost =
    Platform.OS === 'android' ? ANDROID_EMULATOR_HOST : 'localhost';
  return url || `http://${developmentHost}:${DEVELOPMENT_PORT}`;
}
