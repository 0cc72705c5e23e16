import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import {memo, type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Card} from '../../../components/Card';
import {IconButton} from '../../../components/IconButton';
import {useDiaryDay} from '../../../hooks/diary/useDiaryDay';
import {EntryList} from '../../logging/components/EntryList';
import {LogButtons} from '../../logging/components/LogButtons';
import {describeDay, formatDayTitle} from '../describeDay';

interface DayCardProps {
  date: string;
  today: string;
}

export const DayCard = memo(function DayCardContent({
  date,
  today,
}: DayCardProps): ReactElement | null {
  const {t} = useTranslation('diary');
  const day = useDiaryDay(date);
  const [isAdding, setIsAdding] = useState(false);
  const title = formatDayTitle(date, today);

  return (
    day && (
      <Card
        title={title}
        subtitle={describeDay(day, t)}

        action={
          date < today && (
            <IconButton
              label={t(isAdding ? 'day.cancelAdd' : 'day.add', {date: title})}
              icon={isAdding ? X : Plus}
              color="primary"
              background="surface"
              onPress={() => setIsAdding(!isAdding)}
            />
          )
        }>
        {isAdding && <LogButtons date={date} isOnCard />}
        <EntryList
          activityEntries={day.activityEntries}
          painEntries={day.painEntries}
        />
      </Card>
    )
  );
});
