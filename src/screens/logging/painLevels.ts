import {MAX_PAIN_LEVEL, MIN_PAIN_LEVEL} from '../../constants/limits';
import type {Tone} from '../../themes/tones';
import {parseWholeNumber} from '../../utils/textInput';

type PainBand = 'none' | 'mild' | 'moderate' | 'severe';

const MIN_MODERATE_LEVEL = 4;
const MIN_SEVERE_LEVEL = 7;

export const PAIN_BAND_TONES: Record<PainBand, Tone> = {
  none: 'reliever',
  mild: 'reliever',
  moderate: 'caution',
  severe: 'trigger',
};

export function getPainBand(level: number): PainBand {
  if (level >= MIN_SEVERE_LEVEL) {
    return 'severe';
  }
  if (level >= MIN_MODERATE_LEVEL) {
    return 'moderate';
  }
  return level > MIN_PAIN_LEVEL ? 'mild' : 'none';
}

export function parsePainLevel(text: string): number | null {
  return parseWholeNumber(text, MIN_PAIN_LEVEL, MAX_PAIN_LEVEL);
}
