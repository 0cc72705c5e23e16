import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {CategoryTile} from '../../../components/CategoryTile';
import {ListRow} from '../../../components/ListRow';
import {useEntrySheets} from '../../../contexts/EntrySheetsContext';
import {useCategory} from '../../../hooks/categories/useCategories';
import {useExercise} from '../../../hooks/exercises/useExercise';
import {useTimeFormatter} from '../../../hooks/formatting/useTimeFormatter';
import type {ActivityEntry} from '../../../types/records';
import {getLocalMinuteOfDay} from '../../../utils/dates';
import {joinDetails} from '../../../utils/formatting';

export function ActivityEntryRow({
  entry,
}: {
  entry: ActivityEntry;
}): ReactElement {
  const {t} = useTranslation(['logging', 'common']);
  const formatTime = useTimeFormatter();
  const {openActivitySheet} = useEntrySheets();
  const category = useCategory(entry.categoryId);
  const exercise = useExercise(entry.exerciseId);

  return (
    <ListRow
      leading={category && <CategoryTile category={category} />}
      title={category?.name ?? t('activity.unknownCategory')}
      subtitle={joinDetails([
        formatTime(getLocalMinuteOfDay(entry.start, entry.utcOffsetMin)),
        t('common:minutesShort', {count: entry.durationMin}),
        t(`activity.sources.${entry.source}`),
        exercise?.title,
        entry.note,
      ])}
      onPress={() => openActivitySheet({entry})}
    />
  );
}
