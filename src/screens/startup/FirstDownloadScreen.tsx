import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {ErrorNotice} from '../../components/ErrorNotice';
import {useSubmission} from '../../components/form/useSubmission';
import {LoadingState} from '../../components/LoadingState';
import {Screen} from '../../components/Screen';
import {TextButton} from '../../components/TextButton';
import {useAccountActions} from '../../hooks/account/useAccountActions';
import {useSyncActions} from '../../hooks/sync/useSyncActions';
import {useSyncStatus} from '../../hooks/sync/useSyncStatus';

export function FirstDownloadScreen(): ReactElement {
  const {t} = useTranslation(['startup', 'common']);
  const {isOnline, isSyncing, errorCode} = useSyncStatus();
  const {syncNow} = useSyncActions();
  const signOut = useSubmission(useAccountActions().signOut);
  const failure = isOnline ? 'error' : 'offline';

  return (
    <Screen>
      <Card className="my-auto">
        {isOnline && errorCode === null ? (
          <EmptyState
            illustration="diary"
            title={t('download.title')}
            message={t('download.message')}>
            <LoadingState message={t('download.progress')} />
          </EmptyState>
        ) : (
          <EmptyState
            illustration={failure}
            title={t(`download.${failure}Title`)}
            message={t(`download.${failure}Message`)}>
            <Button
              label={t('common:actions.retry')}
              isBusy={isOnline && isSyncing}
              onPress={syncNow}
            />
            <TextButton label={t('signOut')} onPress={signOut.submit} />
            <ErrorNotice message={signOut.errorMessage} />
          </EmptyState>
        )}
      </Card>
    </Screen>
  );
}
