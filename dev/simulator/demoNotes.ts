import type {PainEntry} from '../../src/types/records';

const HIGH_PAIN_LEVEL = 7;
const LOW_PAIN_LEVEL = 3;

const HIGH_PAIN_NOTES = [
  'Slept badly, back very tight',
  'Did too much in one go',
  'Sore after the long drive',
  'Cold and damp, aching all over',
  'Hard to get comfortable',
];
const MIDDLE_PAIN_NOTES = [
  'Stiff after sitting',
  'Hip niggling on the stairs',
  'Tired, but managing',
];
const LOW_PAIN_NOTES = [
  'Looser after some fresh air',
  'Slept well',
  'A warm bath helped',
];

function chooseNote(level: number, index: number): string | null {
  if (level >= HIGH_PAIN_LEVEL) {
    return index % 2 === 0
      ? HIGH_PAIN_NOTES[index % HIGH_PAIN_NOTES.length]
      : null;
  }
  const notes = level <= LOW_PAIN_LEVEL ? LOW_PAIN_NOTES : MIDDLE_PAIN_NOTES;
  return index % 7 === 0 ? notes[index % notes.length] : null;
}

/** Adds a note to every second high rating and every seventh other one. */
export function addDemoNotes(entries: readonly PainEntry[]): PainEntry[] {
  return entries.map((entry, index) => ({
    ...entry,
    note: chooseNote(entry.level, index),
  }));
}
