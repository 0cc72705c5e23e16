import {type Backend, getLoopbackUrl} from './backend/configuration';

const basePort = Number(process.env.EVENDAY_DEV_PORT ?? 8000);

/** With the default base port, `api` and `metro` are the ports that a debug build expects. */
export const PORTS = {
  api: basePort,
  mail: basePort + 25,
  smtp: basePort + 26,
  preview: basePort + 80,
  metro: basePort + 81,
};

export const DEVELOPMENT_BACKEND: Backend = {
  apiUrl: getLoopbackUrl(PORTS.api),
  mailUrl: getLoopbackUrl(PORTS.mail),
};
