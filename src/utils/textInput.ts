/** Counts Unicode code points, as the server's length limits do. */
export function countCodePoints(text: string): number {
  return [...text].length;
}

/**
 * Returns null unless `text` is a whole number from `min` to `max`. Accepts surrounding
 * whitespace, full-width digits and a zero fraction such as "45.0" or "45,0".
 */
export function parseWholeNumber(
  text: string,
  min: number,
  max: number,
): number | null {
  const digits = /^(\d+)(?:[.,]0{0,2})?$/.exec(
    text.normalize('NFKC').trim(),
  )?.[1];
  const value = Number(digits);
  return value >= min && value <= max ? value : null;
}

export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}
