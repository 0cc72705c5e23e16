import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Screen} from '../../components/Screen';
import {useToday} from '../../hooks/clock/useToday';
import {useBaselineProgress} from '../../hooks/guidance/useBaselineProgress';
import {useDayPlan} from '../../hooks/plans/useDayPlan';
import {usePlanLifecycle} from '../../hooks/plans/usePlanLifecycle';
import {useSyncActions} from '../../hooks/sync/useSyncActions';
import {formatDate} from '../../utils/formatting';
import {LogButtons} from '../logging/components/LogButtons';
import {SyncNotice} from '../sync/SyncNotice';
import {BaselineCard} from './components/BaselineCard';
import {EntriesCard} from './components/EntriesCard';
import {GoalsCard} from './components/GoalsCard';
import {PainRiseBanner} from './components/PainRiseBanner';
import {PendingPlanCard} from './components/PendingPlanCard';
import {PlanSection} from './components/PlanSection';

export function TodayScreen(): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const {dayCount, isComplete} = useBaselineProgress();
  const dayPlan = useDayPlan(today);
  const {hasFailed, runReconciliation} = usePlanLifecycle();
  const {syncNow} = useSyncActions();

  return (
    <Screen
      title={t('tabs.Today')}
      subtitle={formatDate(today, 'long')}
      onRefresh={syncNow}>
      <SyncNotice />
      <PainRiseBanner today={today} />
      {dayPlan ? (
        // The key resets the sheets and the dismissed notes at midnight.
        <PlanSection key={today} dayPlan={dayPlan} />
      ) : (
        <>
          {isComplete ? (
            <PendingPlanCard
              hasFailed={hasFailed}
              onRetry={runReconciliation}
            />
          ) : (
            <BaselineCard today={today} dayCount={dayCount} />
          )}
          <LogButtons />
        </>
      )}
      <EntriesCard today={today} isBaselineComplete={isComplete} />
      <GoalsCard today={today} />
    </Screen>
  );
}
