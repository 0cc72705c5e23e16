import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {FieldError} from '../../../components/FieldError';
import {Stepper} from '../../../components/Stepper';
import {Touchable} from '../../../components/Touchable';
import {useTimeFormatter} from '../../../hooks/formatting/useTimeFormatter';
import {MINUTES_PER_DAY} from '../../../utils/dates';
import {TimePickerPanel} from '../../shared/PickerPanels';

const STEP_MINUTES = 15;
const LAST_STEP_MINUTE = MINUTES_PER_DAY - STEP_MINUTES;

/** Returns the next quarter of an hour, or the day's last one. */
export function getNextStartMinute(minuteOfDay: number): number {
  return Math.min(
    (Math.floor(minuteOfDay / STEP_MINUTES) + 1) * STEP_MINUTES,
    LAST_STEP_MINUTE,
  );
}

function getPreviousStartMinute(minuteOfDay: number): number {
  return (Math.ceil(minuteOfDay / STEP_MINUTES) - 1) * STEP_MINUTES;
}

interface StartTimeFieldProps {
  minuteOfDay: number;
  onChange: (minuteOfDay: number) => void;
  errorMessage?: string;
}

export function StartTimeField({
  minuteOfDay,
  onChange,
  errorMessage,
}: StartTimeFieldProps): ReactElement {
  const {t} = useTranslation('today');
  const time = useTimeFormatter()(minuteOfDay);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <View className="gap-1">
      <Stepper
        label={t('edit.start')}
        decrement={{
          label: t('edit.earlier'),
          disabled: minuteOfDay === 0,
          onPress: () => onChange(getPreviousStartMinute(minuteOfDay)),
        }}
        increment={{
          label: t('edit.later'),
          disabled: minuteOfDay >= LAST_STEP_MINUTE,
          onPress: () => onChange(getNextStartMinute(minuteOfDay)),
        }}>
        <Touchable
          label={t('edit.chooseStart', {time})}
          aria-expanded={isPickerOpen}
          onPress={() => setIsPickerOpen(!isPickerOpen)}
          className="min-h-target min-w-24 items-center justify-center rounded-tile px-1">
          <AppText variant="heading" isScaleCapped>
            {time}
          </AppText>
        </Touchable>
      </Stepper>
      {isPickerOpen && (
        <TimePickerPanel
          label={t('edit.start')}
          value={minuteOfDay}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      <FieldError message={errorMessage} />
    </View>
  );
}
