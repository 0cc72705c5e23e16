import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {LoadingState} from '../../../components/LoadingState';
import {TextButton} from '../../../components/TextButton';
import {isLoggedDay} from '../../../guidance';
import {useDiaryDay} from '../../../hooks/diary/useDiaryDay';
import {EntryList} from '../../logging/components/EntryList';
import {LogButtons} from '../../logging/components/LogButtons';
import {describeDay} from '../describeDay';
import {DateNavigator, type DateNavigatorProps} from './DateNavigator';

export function SelectedDayCard(props: DateNavigatorProps): ReactElement {
  const {selectedDate, today, onSelectDate} = props;
  const {t} = useTranslation('diary');
  const day = useDiaryDay(selectedDate);
  const isPast = selectedDate < today;

  return (
    <Card>
      <DateNavigator {...props} />
      {day ? (
        <AppText
          variant="secondaryLabel"
          color="textSecondary"
          className="text-center">
          {describeDay(day, t)}
        </AppText>
      ) : (
        <LoadingState message={t('loading')} />
      )}
      {day && isLoggedDay(day) && (
        <EntryList
          activityEntries={day.activityEntries}
          painEntries={day.painEntries}
        />
      )}
      <LogButtons date={isPast ? selectedDate : undefined} isOnCard />
      {isPast && (
        <TextButton
          label={t('navigator.backToToday')}
          className="-my-2"
          onPress={() => onSelectDate(today)}
        />
      )}
    </Card>
  );
}
