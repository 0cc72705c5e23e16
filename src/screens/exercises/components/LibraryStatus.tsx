import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {useErrorMessage} from '../../../components/form/useErrorMessage';
import {LoadingState} from '../../../components/LoadingState';
import {useExerciseLibrary} from '../../../hooks/exercises/useExerciseLibrary';

/** Explains why the list has no rows. */
export function LibraryStatus(): ReactElement {
  const {t} = useTranslation(['exercises', 'common']);
  const {exercises, errorCode, refreshLibrary} = useExerciseLibrary();
  const getErrorMessage = useErrorMessage();

  if (exercises) {
    return (
      <EmptyState
        illustration="sunrise"
        title={t('library.emptyTitle')}
        message={t('library.emptyMessage')}
      />
    );
  }
  if (!errorCode) {
    return <LoadingState message={t('library.loading')} />;
  }
  const isOffline = errorCode === 'offline';
  return (
    <EmptyState
      illustration={isOffline ? 'offline' : 'error'}
      title={t(isOffline ? 'library.offlineTitle' : 'library.errorTitle')}
      message={
        isOffline ? t('library.offlineMessage') : getErrorMessage(errorCode)
      }>
      <Button label={t('common:actions.retry')} onPress={refreshLibrary} />
    </EmptyState>
  );
}
