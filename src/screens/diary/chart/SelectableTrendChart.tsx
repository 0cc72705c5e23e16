import findLastIndex from 'lodash/findLastIndex';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {IconButton} from '../../../components/IconButton';
import {Touchable} from '../../../components/Touchable';
import {useAnnouncement} from '../../../components/useAnnouncement';
import {type DaySummary, isLoggedDay} from '../../../guidance';
import {useAppTheme} from '../../../themes/appTheme';
import {formatDate} from '../../../utils/formatting';
import {describeDay} from '../describeDay';
import {TrendChart} from './TrendChart';

/** Falls back to the latest logged day, then to the last day. */
function findSelectedIndex(
  days: readonly DaySummary[],
  chosenDate: string | null,
): number {
  const candidates = [
    days.findIndex(day => day.date === chosenDate),
    findLastIndex(days, isLoggedDay),
  ];
  return candidates.find(index => index >= 0) ?? days.length - 1;
}

interface SelectableTrendChartProps {
  days: readonly DaySummary[];
  onOpenDate: (date: string) => void;
}

/** Shows the values of one day, chosen by a tap on the chart or with two buttons. */
export function SelectableTrendChart({
  days,
  onOpenDate,
}: SelectableTrendChartProps): ReactElement {
  const {t} = useTranslation('diary');
  const {colors} = useAppTheme();
  const [chosenDate, setChosenDate] = useState<string | null>(null);
  const selectedIndex = findSelectedIndex(days, chosenDate);
  const dateLabel = formatDate(days[selectedIndex].date, 'medium');
  const valuesLabel = describeDay(days[selectedIndex], t);
  useAnnouncement(chosenDate ? `${dateLabel}, ${valuesLabel}` : undefined);

  return (
    <>
      <TrendChart
        days={days}
        selectedIndex={selectedIndex}
        onSelectDate={setChosenDate}
      />
      <View
        className="flex-row items-center rounded-field"
        style={{backgroundColor: colors.surfaceVariant}}>
        <IconButton
          label={t('chart.previousDay')}
          icon={ChevronLeft}
          disabled={selectedIndex === 0}
          onPress={() => setChosenDate(days[selectedIndex - 1].date)}
        />
        <Touchable
          label={t('chart.openDay', {date: dateLabel, values: valuesLabel})}
          onPress={() => onOpenDate(days[selectedIndex].date)}
          className="min-h-target flex-1 justify-center rounded-tile py-1">
          <AppText
            variant="secondaryLabel"
            color="primary"
            className="text-center">
            {dateLabel}
          </AppText>
          <AppText
            variant="secondary"
            color="textSecondary"
            className="text-center">
            {valuesLabel}
          </AppText>
        </Touchable>
        <IconButton
          label={t('chart.nextDay')}
          icon={ChevronRight}
          disabled={selectedIndex === days.length - 1}
          onPress={() => setChosenDate(days[selectedIndex + 1].date)}
        />
      </View>
    </>
  );
}
