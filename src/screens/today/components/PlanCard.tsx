import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {Notice} from '../../../components/Notice';
import {useSheet} from '../../../components/sheet/useSheet';
import {TextButton} from '../../../components/TextButton';
import {getPlanProgress} from '../../../guidance';
import {useCategories} from '../../../hooks/categories/useCategories';
import type {DayPlan} from '../../../hooks/plans/useDayPlan';
import {AddBlockSheet} from '../sheets/AddBlockSheet';
import {BlockList} from './BlockList';
import {FloorNote, LateStartNote} from './PlanNotes';

interface PlanCardProps {
  dayPlan: DayPlan;
  onOpenFlare: () => void;
}

export function PlanCard({dayPlan, onOpenFlare}: PlanCardProps): ReactElement {
  const {t} = useTranslation('today');
  const addSheet = useSheet<{dayPlan: DayPlan}>();
  const {doneMinutes, totalMinutes} = getPlanProgress(
    dayPlan.blocks,
    useCategories(),
  );
  const progress =
    dayPlan.status === 'draft' && doneMinutes === 0
      ? t('plan.draft', {count: totalMinutes})
      : t('plan.progress', {doneMinutes, count: totalMinutes});
  const isFinished =
    dayPlan.blocks.length > 0 &&
    dayPlan.blocks.every(block => block.status !== 'planned');

  return (
    <>
      <Card
        title={t('plan.title')}
        subtitle={totalMinutes > 0 ? progress : undefined}
        action={<TextButton label={t('flare.open')} onPress={onOpenFlare} />}>
        <LateStartNote dayPlan={dayPlan} />
        <FloorNote dayPlan={dayPlan} />
        {dayPlan.blocks.length > 0 ? (
          <BlockList dayPlan={dayPlan} />
        ) : (
          <EmptyState
            illustration="goal"
            title={t('plan.emptyTitle')}
            message={t('plan.emptyMessage')}
          />
        )}
        {isFinished && (
          <Notice
            tone="reliever"
            icon={CircleCheck}
            message={t('plan.finished')}
          />
        )}
        <Button
          variant="tonal"
          icon={Plus}
          label={t('plan.add')}
          onPress={() => addSheet.open({dayPlan})}
        />
      </Card>
      {addSheet.params && (
        <AddBlockSheet sheet={addSheet} {...addSheet.params} />
      )}
    </>
  );
}
