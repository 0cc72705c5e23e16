import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Stepper} from '../../../components/Stepper';
import {TextButton} from '../../../components/TextButton';
import {useToday} from '../../../hooks/clock/useToday';
import {useDayFormatter} from '../../../hooks/formatting/useDayFormatter';
import {useTimeFormatter} from '../../../hooks/formatting/useTimeFormatter';
import {addDays, getLocalDate, getLocalMinuteOfDay} from '../../../utils/dates';
import {
  type EntryTime,
  moveEntryTime,
  shiftEntryTime,
} from '../../../utils/entryTime';
import {DatePickerPanel, TimePickerPanel} from '../../shared/PickerPanels';

const STEP_MINUTES = 15;

type PickerMode = 'date' | 'time';

export interface EntryTimeEditorProps {
  timeLabel: string;
  value: EntryTime;
  onChange: (value: EntryTime) => void;
}

export function EntryTimeEditor({
  timeLabel,
  value,
  onChange,
}: EntryTimeEditorProps): ReactElement {
  const {t} = useTranslation('logging');
  const today = useToday();
  const formatDay = useDayFormatter();
  const formatTime = useTimeFormatter();
  const [pickerMode, setPickerMode] = useState<PickerMode | null>(null);
  const date = getLocalDate(value.timestamp, value.utcOffsetMin);
  const minuteOfDay = getLocalMinuteOfDay(value.timestamp, value.utcOffsetMin);

  function togglePicker(mode: PickerMode): void {
    setPickerMode(pickerMode === mode ? null : mode);
  }

  function changeDate(newDate: string): void {
    onChange(moveEntryTime(value, newDate, minuteOfDay));
  }

  return (
    <View className="gap-2">
      <Stepper
        label={t('time.day')}
        decrement={{
          label: t('time.previousDay'),
          onPress: () => changeDate(addDays(date, -1)),
        }}
        increment={{
          label: t('time.nextDay'),
          onPress: () => changeDate(addDays(date, 1)),
          disabled: date >= today,
        }}>
        <TextButton
          label={formatDay(date)}
          onPress={() => togglePicker('date')}
        />
      </Stepper>
      {pickerMode === 'date' && (
        <DatePickerPanel
          label={t('time.day')}
          value={date}
          onChange={changeDate}
          onClose={() => setPickerMode(null)}
        />
      )}
      <Stepper
        label={timeLabel}
        decrement={{
          label: t('time.earlier', {count: STEP_MINUTES}),
          onPress: () => onChange(shiftEntryTime(value, -STEP_MINUTES)),
        }}
        increment={{
          label: t('time.later', {count: STEP_MINUTES}),
          onPress: () => onChange(shiftEntryTime(value, STEP_MINUTES)),
        }}>
        <TextButton
          label={formatTime(minuteOfDay)}
          onPress={() => togglePicker('time')}
        />
      </Stepper>
      {pickerMode === 'time' && (
        <TimePickerPanel
          label={timeLabel}
          value={minuteOfDay}
          onChange={newMinuteOfDay =>
            onChange(moveEntryTime(value, date, newMinuteOfDay))
          }
          onClose={() => setPickerMode(null)}
        />
      )}
    </View>
  );
}
