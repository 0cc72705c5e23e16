import {useState} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import type {DayPlan} from '../../../hooks/plans/useDayPlan';
import {useIsFirstPlan} from '../../../hooks/plans/useIsFirstPlan';

export function UnlockCard({dayPlan}: {dayPlan: DayPlan}): ReactElement | null {
  const {t} = useTranslation('today');
  const isFirstPlan = useIsFirstPlan(dayPlan.date);
  // Decided at mount: hiding the card on Done would move another block under a second tap.
  const [isVisible, setIsVisible] = useState(
    isFirstPlan && dayPlan.status === 'draft',
  );

  return isVisible ? (
    <Card>
      <EmptyState
        illustration="sunrise"
        title={t('unlock.title')}
        message={t('unlock.message')}>
        <Button
          variant="tonal"
          label={t('unlock.action')}
          onPress={() => setIsVisible(false)}
        />
      </EmptyState>
    </Card>
  ) : null;
}
