import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {LoadingState} from '../../components/LoadingState';
import {Screen} from '../../components/Screen';
import {useLoggedDates} from '../../hooks/entries/useLoggedDates';
import {useSyncActions} from '../../hooks/sync/useSyncActions';
import {LogButtons} from '../logging/components/LogButtons';
import {SyncNotice} from '../sync/SyncNotice';
import {DiaryList} from './components/DiaryList';

export function DiaryScreen(): ReactElement {
  const {t} = useTranslation('diary');
  const {dates, isLoading} = useLoggedDates(1);
  const {syncNow} = useSyncActions();

  if (dates.length > 0) {
    return <DiaryList onRefresh={syncNow} />;
  }
  return (
    <Screen title={t('title')} onRefresh={syncNow}>
      <SyncNotice />
      <Card>
        {isLoading ? (
          <LoadingState message={t('loading')} />
        ) : (
          <EmptyState
            illustration="diary"
            title={t('empty.title')}
            message={t('empty.message')}>
            <LogButtons isOnCard />
          </EmptyState>
        )}
      </Card>
    </Screen>
  );
}
