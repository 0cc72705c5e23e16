declare const hostEnvironment: NodeJS.ProcessEnv;

/** Sets the device's IANA time zone until the end of the current Jest test. */
export function setTimeZone(timeZone: string): void {
  hostEnvironment.TZ = timeZone;
}
