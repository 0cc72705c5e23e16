import type {ReactElement} from 'react';

import {useAdapters} from '../../contexts/AdaptersContext';
import {useToday} from '../../hooks/clock/useToday';
import {useAppTheme} from '../../themes/appTheme';
import type {DateTimePickerProps} from '../../types/adapters';
import {
  createDeviceInstant,
  getDeviceDate,
  getDeviceMinuteOfDay,
  MINUTES_PER_DAY,
} from '../../utils/dates';

/** The picker needs a date for a time; this one has no daylight saving transition. */
const TIME_PICKER_DATE = '2025-01-15';
const NOON_MINUTE = MINUTES_PER_DAY / 2;

interface PanelProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

function PickerPanel({
  label,
  ...pickerProps
}: PanelProps<Date> &
  Pick<DateTimePickerProps, 'mode' | 'maximumDate'>): ReactElement {
  const {DateTimePicker} = useAdapters();
  const {isDark} = useAppTheme();
  return (
    <DateTimePicker
      accessibilityLabel={label}
      isDark={isDark}
      {...pickerProps}
    />
  );
}

/** Picks a `YYYY-MM-DD` date up to today. */
export function DatePickerPanel({
  value,
  onChange,
  ...panelProps
}: PanelProps<string>): ReactElement {
  const today = useToday();
  return (
    <PickerPanel
      mode="date"
      value={createDeviceInstant(value, NOON_MINUTE)}
      maximumDate={createDeviceInstant(today, MINUTES_PER_DAY - 1)}
      onChange={instant => onChange(getDeviceDate(instant))}
      {...panelProps}
    />
  );
}

/** Picks a minute of the day. */
export function TimePickerPanel({
  value,
  onChange,
  ...panelProps
}: PanelProps<number>): ReactElement {
  return (
    <PickerPanel
      mode="time"
      value={createDeviceInstant(TIME_PICKER_DATE, value)}
      onChange={instant => onChange(getDeviceMinuteOfDay(instant))}
      {...panelProps}
    />
  );
}
