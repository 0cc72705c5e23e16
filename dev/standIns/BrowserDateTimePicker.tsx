import type {ReactElement} from 'react';

import type {DateTimePickerProps} from '../../src/types/adapters';
import {
  createDeviceInstant,
  getDeviceDate,
  getDeviceMinuteOfDay,
  parseTime,
  serializeTime,
} from '../../src/utils/dates';

/** Inline, like the iOS picker, so it never calls `onClose`. */
export function BrowserDateTimePicker({
  mode,
  value,
  maximumDate,
  accessibilityLabel,
  isDark,
  onChange,
}: DateTimePickerProps): ReactElement {
  const parts = {
    date: getDeviceDate(value),
    time: serializeTime(getDeviceMinuteOfDay(value)),
  };

  function handleInput(input: HTMLInputElement): void {
    // A partly typed value is empty or has a year before `min`.
    if (input.validity.valid) {
      const newParts = {...parts, [mode]: input.value};
      onChange(createDeviceInstant(newParts.date, parseTime(newParts.time)));
    }
  }

  return (
    <input
      key={mode}
      type={mode}
      className="date-time-picker"
      data-dark={isDark}
      aria-label={accessibilityLabel}
      required
      defaultValue={parts[mode]}
      {...(mode === 'date' && {
        min: '2000-01-01',
        max: maximumDate && getDeviceDate(maximumDate),
      })}
      onChange={event => handleInput(event.currentTarget)}
    />
  );
}
