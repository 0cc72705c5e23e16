export const LOOPBACK_HOST = '127.0.0.1';

/** The API server and the mail catcher that receives its mail. */
export interface Backend {
  apiUrl: string;
  mailUrl: string;
}

export function getLoopbackUrl(port: number): string {
  return `http://${LOOPBACK_HOST}:${port}`;
}

export function buildServerEnvironment(
  smtpPort: number,
): Record<string, string> {
  return {
    FLASK_APP: 'evenday',
    EVENDAY_ENV: 'development',
    EVENDAY_MAIL_SERVER: LOOPBACK_HOST,
    EVENDAY_MAIL_PORT: String(smtpPort),
    EVENDAY_MAIL_SECURITY: 'none',
  };
}

export function buildMailCatcherArguments(
  smtpPort: number,
  webPort: number,
): string[] {
  return [
    `--ip=${LOOPBACK_HOST}`,
    `--smtp=${smtpPort}`,
    `--web-ip=${LOOPBACK_HOST}`,
    `--web=${webPort}`,
  ];
}
