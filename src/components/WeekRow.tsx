import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useAppTheme} from '../themes/appTheme';
import {listWeekDates} from '../utils/dates';
import {formatDate} from '../utils/formatting';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

interface WeekRowProps {
  selectedDate: string;
  today: string;
  /** Dates that get a dot. */
  markedDates: ReadonlySet<string>;
  /** Dates after `today` cannot be selected. */
  onSelectDate: (date: string) => void;
}

/** Monday to Sunday of the week that contains `selectedDate`. */
export function WeekRow({
  selectedDate,
  today,
  markedDates,
  onSelectDate,
}: WeekRowProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useAppTheme();

  return (
    <View className="-mx-3 flex-row">
      {listWeekDates(selectedDate).map(date => {
        const isSelected = date === selectedDate;
        const isMarked = markedDates.has(date);
        const isFuture = date > today;
        const unselectedColor = isFuture ? 'textSecondary' : 'text';
        const dateLabel = formatDate(date, 'long');
        return (
          <Touchable
            key={date}
            role="radio"
            label={isMarked ? t('dates.logged', {date: dateLabel}) : dateLabel}
            aria-checked={isSelected}
            disabled={isFuture}
            onPress={() => onSelectDate(date)}
            className="flex-1 items-center gap-1 rounded-tile">
            <AppText variant="secondary" color="textSecondary" isScaleCapped>
              {formatDate(date, 'weekday').charAt(0)}
            </AppText>
            <View
              className="h-[38px] w-[38px] items-center justify-center rounded-full"
              style={{
                backgroundColor: isSelected
                  ? colors.primary
                  : colors.surfaceVariant,
              }}>
              <AppText
                variant={isFuture ? 'body' : 'label'}
                color={isSelected ? 'onPrimary' : unselectedColor}
                isScaleCapped>
                {formatDate(date, 'dayOfMonth')}
              </AppText>
            </View>
            <View
              className="h-1.5 w-1.5 rounded-full"
              style={{backgroundColor: isMarked ? colors.chartLine : undefined}}
            />
          </Touchable>
        );
      })}
    </View>
  );
}
