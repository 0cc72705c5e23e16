import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {useSheet} from '../../../components/sheet/useSheet';
import {Touchable} from '../../../components/Touchable';
import {MAX_REMINDER_COUNT} from '../../../constants/limits';
import {useReminders} from '../../../hooks/records/useReminders';
import {useAppTheme} from '../../../themes/appTheme';
import type {Reminder} from '../../../types/records';
import {ReminderAccessNotice} from './ReminderAccessNotice';
import {ReminderRow} from './ReminderRow';
import {ReminderSheet} from './ReminderSheet';

export function RemindersCard(): ReactElement {
  const {t} = useTranslation('settings');
  const {colors} = useAppTheme();
  const reminders = useReminders();
  const sheet = useSheet<{reminder?: Reminder}>();

  return (
    <Card
      title={t('reminders.title')}
      subtitle={
        reminders.length === 0
          ? t('reminders.empty', {max: MAX_REMINDER_COUNT})
          : undefined
      }>
      <ReminderAccessNotice
        hasEnabledReminder={reminders.some(reminder => reminder.enabled)}
      />
      <View className="-my-2">
        {reminders.map(reminder => (
          <ReminderRow
            key={reminder.id}
            reminder={reminder}
            onEdit={() => sheet.open({reminder})}
          />
        ))}
        {reminders.length < MAX_REMINDER_COUNT ? (
          <Touchable
            label={t('reminders.add')}
            onPress={() => sheet.open({})}
            className="-mx-2 min-h-target flex-row items-center gap-3 rounded-tile px-2">
            <Plus size={22} color={colors.primary} />
            <AppText variant="label" color="primary" className="flex-1">
              {t('reminders.add')}
            </AppText>
          </Touchable>
        ) : (
          <AppText variant="secondary" color="textSecondary" className="py-2">
            {t('reminders.limit', {max: MAX_REMINDER_COUNT})}
          </AppText>
        )}
      </View>
      {sheet.params && <ReminderSheet sheet={sheet} {...sheet.params} />}
    </Card>
  );
}
