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
import {addDays, DAYS_PER_WEEK, listWeekDates} from '../../../utils/dates';
import {DatePickerPanel} from '../../shared/PickerPanels';
import {formatDayTitle} from '../describeDay';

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
        <DatePickerPanel
          label={t('navigator.picker')}
          value={selectedDate}
          onChange={onSelectDate}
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
