import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../../components/AppText';
import type {DaySummary} from '../../../guidance';
import {useAppTheme} from '../../../themes/appTheme';
import {DAYS_PER_WEEK} from '../../../utils/dates';
import {formatDate} from '../../../utils/formatting';
import {PLOT_HEIGHT} from './chartLayout';

const TICK_FRACTIONS = [1, 0.5, 0];

function AxisLabel({
  text,
  className,
}: {
  text: string;
  className?: string;
}): ReactElement {
  return (
    <AppText
      variant="caption"
      color="textSecondary"
      isScaleCapped
      className={className}>
      {text}
    </AppText>
  );
}

/** Each title sits above its own axis and doubles as the legend. */
export function AxisTitles(): ReactElement {
  const {t} = useTranslation('diary');
  const {colors} = useAppTheme();
  return (
    <View className="flex-row justify-between gap-2">
      <View className="shrink flex-row items-center gap-1.5">
        <View
          className="h-[3px] w-3.5 rounded-full"
          style={{backgroundColor: colors.primary}}
        />
        <AxisLabel text={t('chart.painAxis')} className="shrink" />
      </View>
      <View className="shrink flex-row items-center gap-1.5">
        <View
          className="h-2.5 w-2.5 rounded-sm"
          style={{backgroundColor: colors.chartBar}}
        />
        <AxisLabel text={t('chart.minutesAxis')} className="shrink" />
      </View>
    </View>
  );
}

export function ValueAxis({max}: {max: number}): ReactElement {
  return (
    <View className="justify-between" style={{height: PLOT_HEIGHT}}>
      {TICK_FRACTIONS.map(fraction => (
        <View key={fraction} className="-my-3 h-6 items-end justify-center">
          <AxisLabel text={String(max * fraction)} />
        </View>
      ))}
    </View>
  );
}

export function GridLines(): ReactElement {
  const {colors} = useAppTheme();
  return (
    <View className="absolute inset-0 justify-between">
      {TICK_FRACTIONS.map(fraction => (
        <View
          key={fraction}
          className="h-px"
          style={{backgroundColor: colors.divider}}
        />
      ))}
    </View>
  );
}

/** Labels every day of a week, or the first, middle and last date of a longer period. */
export function DateAxis({days}: {days: readonly DaySummary[]}): ReactElement {
  const isWeek = days.length <= DAYS_PER_WEEK;
  const labelledDays = isWeek
    ? days
    : [days[0], days[Math.floor(days.length / 2)], days[days.length - 1]];
  return (
    <View className="flex-row justify-between pt-2">
      {labelledDays.map(({date}) =>
        isWeek ? (
          <AxisLabel
            key={date}
            text={formatDate(date, 'weekday').slice(0, 2)}
            className="flex-1 text-center"
          />
        ) : (
          <AxisLabel key={date} text={formatDate(date, 'short')} />
        ),
      )}
    </View>
  );
}
