import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {Sheet} from '../../components/sheet/Sheet';
import {useSheet} from '../../components/sheet/useSheet';
import {TextButton} from '../../components/TextButton';
import {showToast} from '../../components/toast/showToast';
import {useAccountActions} from '../../hooks/account/useAccountActions';
import {useRetryLoad} from '../../hooks/app/useRetryLoad';

export function LoadErrorScreen(): ReactElement {
  const {t} = useTranslation(['startup', 'common']);
  const retryLoad = useRetryLoad();
  const {signOut} = useAccountActions();
  const resetSheet = useSheet();

  function resetDevice(): void {
    signOut().catch(() =>
      showToast({message: t('common:errors.saveFailed'), isError: true}),
    );
  }

  return (
    <Screen>
      <Card className="my-auto">
        <EmptyState
          illustration="error"
          title={t('loadError.title')}
          message={t('loadError.message')}>
          <Button label={t('common:actions.retry')} onPress={retryLoad} />
          <TextButton
            label={t('loadError.reset')}
            onPress={() => resetSheet.open({})}
          />
        </EmptyState>
      </Card>
      {resetSheet.params && (
        <Sheet
          control={resetSheet}
          title={t('loadError.resetTitle')}
          footer={
            <Button
              variant="danger"
              label={t('loadError.resetConfirm')}
              onPress={() => resetSheet.close(resetDevice)}
            />
          }>
          <AppText color="textSecondary">{t('loadError.resetMessage')}</AppText>
        </Sheet>
      )}
    </Screen>
  );
}
