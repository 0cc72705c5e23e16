export const REMINDER_PRESETS = [
  {name: 'morning', time: '09:00'},
  {name: 'afternoon', time: '14:00'},
  {name: 'evening', time: '20:00'},
] as const;

/** Returns the first preset time that is not in `usedTimes`. */
export function suggestReminderTime(usedTimes: string[]): string {
  const unusedPreset = REMINDER_PRESETS.find(
    ({time}) => !usedTimes.includes(time),
  );
  return (unusedPreset ?? REMINDER_PRESETS[0]).time;
}
