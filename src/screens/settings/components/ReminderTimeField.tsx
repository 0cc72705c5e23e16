import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {IconButton} from '../../../components/IconButton';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {Touchable} from '../../../components/Touchable';
import {useTimeFormatter} from '../../../hooks/formatting/useTimeFormatter';
import {MINUTES_PER_DAY, parseTime, serializeTime} from '../../../utils/dates';
import {TimePickerPanel} from '../../shared/PickerPanels';
import {REMINDER_PRESETS} from '../reminderPresets';

const STEP_MINUTES = 15;

interface ReminderTimeFieldProps {
  time: string;
  onChange: (time: string) => void;
}

export function ReminderTimeField({
  time,
  onChange,
}: ReminderTimeFieldProps): ReactElement {
  const {t} = useTranslation(['settings', 'logging']);
  const formatTime = useTimeFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const minuteOfDay = parseTime(time);

  function shiftTime(minutes: number): void {
    onChange(
      serializeTime(
        (minuteOfDay + minutes + MINUTES_PER_DAY) % MINUTES_PER_DAY,
      ),
    );
  }

  return (
    <>
      <View className="flex-row items-center gap-1">
        <IconButton
          label={t('logging:time.earlier', {count: STEP_MINUTES})}
          icon={Minus}
          onPress={() => shiftTime(-STEP_MINUTES)}
        />
        <Touchable
          label={t('reminders.pickTime', {time: formatTime(minuteOfDay)})}
          aria-expanded={isPickerOpen}
          onPress={() => setIsPickerOpen(!isPickerOpen)}
          className="flex-1 items-center rounded-card py-3">
          <AppText
            variant="display"
            color="primary"
            isScaleCapped
            numberOfLines={1}
            adjustsFontSizeToFit>
            {formatTime(minuteOfDay)}
          </AppText>
          <AppText
            variant="secondary"
            color="textSecondary"
            className="text-center">
            {t('reminders.pickHint')}
          </AppText>
        </Touchable>
        <IconButton
          label={t('logging:time.later', {count: STEP_MINUTES})}
          icon={Plus}
          onPress={() => shiftTime(STEP_MINUTES)}
        />
      </View>
      {isPickerOpen && (
        <TimePickerPanel
          label={t('reminders.time')}
          value={minuteOfDay}
          onChange={newMinuteOfDay => onChange(serializeTime(newMinuteOfDay))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      <SegmentedControl<string>
        label={t('reminders.presetsLabel')}
        options={REMINDER_PRESETS.map(preset => ({
          value: preset.time,
          label: t(`reminders.presets.${preset.name}`),
        }))}
        value={time}
        onChange={onChange}
      />
    </>
  );
}
