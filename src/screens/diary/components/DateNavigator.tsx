import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {IconButton} from '../../../components/IconButton';
import {Touchable} from '../../../components/Touchable';
import {WeekRow} from '../../../components/WeekRow';
import {isLoggedDay} from '../../../guidance';
import {useDaySummaries} from '../../../hooks/diary/useDaySummaries';
import {useAppTheme} from '../../../themes/appTheme';
import {
  addDays,
  createDeviceInstant,
  DAYS_PER_WEEK,
  getDeviceDate,
  listWeekDates,
  MINUTES_PER_DAY,
} from '../../../utils/dates';
import {DateTimePickerPanel} from '../../logging/components/DateTimePickerPanel';
import {formatDayTitle} from '../describeDay';

const NOON_MINUTE = MINUTES_PER_DAY / 2;

export interface DateNavigatorProps {
  selectedDate: string;
  today: string;
  onSelectDate: (date: string) => void;
}

/** A week strip with buttons for the adjacent weeks and a picker for any date. */
export function DateNavigator({
  selectedDate,
  today,
  onSelectDate,
}: DateNavigatorProps): ReactElement {
  const {t} = useTranslation('diary');
  const {colors} = useAppTheme();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const weekEndDate = listWeekDates(selectedDate)[DAYS_PER_WEEK - 1];
  const weekDays = useDaySummaries(weekEndDate, DAYS_PER_WEEK) ?? [];
  const dateInNextWeek = addDays(selectedDate, DAYS_PER_WEEK);
  const title = formatDayTitle(selectedDate, today);

  return (
    <View className="-mt-2 gap-1">
      <View className="-mx-3 flex-row items-center">
        <IconButton
          label={t('navigator.previousWeek')}
          icon={ChevronLeft}
          background="surface"
          onPress={() => onSelectDate(addDays(selectedDate, -DAYS_PER_WEEK))}
        />
        <Touchable
          role="button"
          label={t('navigator.openPicker', {date: title})}
          aria-expanded={isPickerOpen}
          onPress={() => setIsPickerOpen(!isPickerOpen)}
          className="min-h-target flex-1 flex-row items-center justify-center gap-2 rounded-tile">
          <AppText variant="label" isScaleCapped className="shrink text-center">
            {title}
          </AppText>
          <View>
            <CalendarDays size={18} color={colors.primary} />
          </View>
        </Touchable>
        <IconButton
          label={t('navigator.nextWeek')}
          icon={ChevronRight}
          background="surface"
          disabled={weekEndDate >= today}
          onPress={() =>
            onSelectDate(dateInNextWeek < today ? dateInNextWeek : today)
          }
        />
      </View>
      {isPickerOpen && (
        <DateTimePickerPanel
          mode="date"
          label={t('navigator.picker')}
          value={createDeviceInstant(selectedDate, NOON_MINUTE)}
          maximumDate={createDeviceInstant(today, MINUTES_PER_DAY - 1)}
          onChange={instant => onSelectDate(getDeviceDate(instant))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      <WeekRow
        selectedDate={selectedDate}
        today={today}
        markedDates={new Set(weekDays.filter(isLoggedDay).map(day => day.date))}
        onSelectDate={onSelectDate}
      />
    </View>
  );
}
