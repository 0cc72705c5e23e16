import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {LoadingState} from '../../../components/LoadingState';

interface PendingPlanCardProps {
  hasFailed: boolean;
  onRetry: () => void;
}

export function PendingPlanCard({
  hasFailed,
  onRetry,
}: PendingPlanCardProps): ReactElement {
  const {t} = useTranslation(['today', 'common']);
  return (
    <Card>
      {hasFailed ? (
        <EmptyState
          illustration="error"
          title={t('plan.errorTitle')}
          message={t('plan.errorMessage')}>
          <Button
            variant="tonal"
            label={t('common:actions.retry')}
            onPress={onRetry}
          />
        </EmptyState>
      ) : (
        <LoadingState message={t('plan.loading')} />
      )}
    </Card>
  );
}
