import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {FieldError} from '../../../components/FieldError';
import {useSubmission} from '../../../components/form/useSubmission';
import {Touchable} from '../../../components/Touchable';
import {useTimeFormatter} from '../../../hooks/formatting/useTimeFormatter';
import {useRecordActions} from '../../../hooks/records/useRecordActions';
import {useReminderAccess} from '../../../hooks/reminders/useReminderAccess';
import {useAppTheme} from '../../../themes/appTheme';
import type {Reminder} from '../../../types/records';
import {parseTime} from '../../../utils/dates';
import {Toggle} from './Toggle';

interface ReminderRowProps {
  reminder: Reminder;
  onEdit: () => void;
}

export function ReminderRow({
  reminder,
  onEdit,
}: ReminderRowProps): ReactElement {
  const {t} = useTranslation('settings');
  const {colors} = useAppTheme();
  const formatTime = useTimeFormatter();
  const {saveRecord} = useRecordActions();
  const {access, requestPermission} = useReminderAccess();
  const {submit: setEnabled, errorMessage} = useSubmission(
    async (enabled: boolean) => {
      await saveRecord('reminders', {...reminder, enabled});
      if (enabled) {
        await requestPermission();
      }
    },
  );

  const time = formatTime(parseTime(reminder.time));
  // A refusal applies to this device only, so it does not change the synced record.
  const isOn = reminder.enabled && access?.permission === 'granted';
  const Icon = isOn ? Bell : BellOff;

  return (
    <View>
      <View className="flex-row items-center">
        <Touchable
          label={t('reminders.edit', {time})}
          onPress={onEdit}
          className="-ml-2 min-h-target flex-1 flex-row items-center gap-3 rounded-tile pl-2">
          <Icon
            size={22}
            color={isOn ? colors.primary : colors.textSecondary}
          />
          <AppText
            variant="heading"
            color={isOn ? 'text' : 'textSecondary'}
            className="flex-1">
            {time}
          </AppText>
        </Touchable>
        <Toggle
          label={t('reminders.toggle', {time})}
          isOn={isOn}
          disabled={access?.permission === 'denied'}
          onChange={setEnabled}
        />
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
}
