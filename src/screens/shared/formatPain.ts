import round from 'lodash/round';

export function formatPainLevel(meanPain: number): string {
  // toFixed alone rounds 4.35 down, because of its binary representation.
  return round(meanPain, 1).toFixed(1);
}

/** Returns one decimal with a plus or minus sign, or an unsigned 0.0. */
export function formatEffect(effectPerHour: number): string {
  const magnitude = formatPainLevel(Math.abs(effectPerHour));
  if (Number(magnitude) === 0) {
    return magnitude;
  }
  return `${effectPerHour > 0 ? '+' : '−'}${magnitude}`;
}
