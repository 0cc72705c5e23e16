import {useNavigation} from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import {memo, type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/Button';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {PROGRAMME_WEEK_COUNT} from '../../../guidance';
import {useProgrammeProgress} from '../../../hooks/diary/useProgrammeProgress';
import {useBaselineProgress} from '../../../hooks/guidance/useBaselineProgress';
import {SyncNotice} from '../../sync/SyncNotice';
import {InsightsCard} from '../insights/InsightsCard';
import {LockedInsightsCard} from '../insights/LockedInsightsCard';
import type {PeriodDayCount} from './PeriodControl';
import {ProgrammeCard} from './ProgrammeCard';
import {TrendCard} from './TrendCard';

/** A shorter diary would leave most of a 30-day chart empty. */
const MIN_WEEK_NUMBER_FOR_30_DAYS = 3;

export const DiaryOverview = memo(
  function DiaryOverviewContent(): ReactElement {
    const {t} = useTranslation('diary');
    const navigation = useNavigation();
    const progress = useProgrammeProgress();
    const baseline = useBaselineProgress();
    const [chosenDayCount, setChosenDayCount] = useState<PeriodDayCount>();

    const weekNumber = progress?.weekNumber ?? 1;
    const dayCount =
      chosenDayCount ?? (weekNumber < MIN_WEEK_NUMBER_FOR_30_DAYS ? 7 : 30);
    const weekKey =
      weekNumber > PROGRAMME_WEEK_COUNT ? 'week' : 'weekOfProgramme';

    return (
      <>
        <ScreenHeader
          title={t('title')}
          subtitle={t(weekKey, {weekNumber, weekCount: PROGRAMME_WEEK_COUNT})}
          action={
            <Button
              label={t('summary.open')}
              icon={FileText}
              variant="surface"
              onPress={() => navigation.navigate('Summary', {dayCount})}
            />
          }
        />
        <SyncNotice />
        <TrendCard dayCount={dayCount} onChangeDayCount={setChosenDayCount} />
        {baseline.isComplete ? (
          <InsightsCard />
        ) : (
          <LockedInsightsCard dayCount={baseline.dayCount} />
        )}
        {baseline.isComplete && progress && (
          <ProgrammeCard progress={progress} />
        )}
      </>
    );
  },
);
