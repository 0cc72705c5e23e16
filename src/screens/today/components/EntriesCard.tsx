import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {getMissingEntries, type MissingEntries} from '../../../guidance';
import {useDayEntries} from '../../../hooks/entries/useDayEntries';
import {useDiaryRange} from '../../../hooks/entries/useDiaryRange';
import {EntryList} from '../../logging/components/EntryList';

interface EntriesCardProps {
  today: string;
  isBaselineComplete: boolean;
}

function getBaselineHint({
  needsActivity,
  needsPain,
}: MissingEntries): 'needsActivity' | 'needsPain' | 'counts' {
  if (needsActivity) {
    return 'needsActivity';
  }
  return needsPain ? 'needsPain' : 'counts';
}

export function EntriesCard({
  today,
  isBaselineComplete,
}: EntriesCardProps): ReactElement {
  const {t} = useTranslation('today');
  const {activityEntries, painEntries} = useDayEntries(today);
  const {diary} = useDiaryRange(today, today);
  const missing = getMissingEntries(diary, today);

  if (missing.needsActivity && missing.needsPain) {
    return isBaselineComplete ? (
      <Card title={t('entries.title')} subtitle={t('entries.emptyWithPlan')} />
    ) : (
      <Card title={t('entries.title')}>
        <EmptyState
          illustration="diary"
          title={t('entries.empty')}
          message={t('entries.needsBoth')}
        />
      </Card>
    );
  }

  return (
    <Card
      title={t('entries.title')}
      subtitle={
        isBaselineComplete
          ? undefined
          : t(`entries.${getBaselineHint(missing)}`)
      }>
      <EntryList activityEntries={activityEntries} painEntries={painEntries} />
    </Card>
  );
}
