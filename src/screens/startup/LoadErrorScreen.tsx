import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {ConfirmationSheet} from '../../components/sheet/ConfirmationSheet';
import {useSheet} from '../../components/sheet/useSheet';
import {TextButton} from '../../components/TextButton';
import {useAccountActions} from '../../hooks/account/useAccountActions';
import {useRetryLoad} from '../../hooks/app/useRetryLoad';

export function LoadErrorScreen(): ReactElement {
  const {t} = useTranslation(['startup', 'common']);
  const retryLoad = useRetryLoad();
  const {signOut} = useAccountActions();
  const resetSheet = useSheet();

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
        <ConfirmationSheet
          sheet={resetSheet}
          title={t('loadError.resetTitle')}
          message={t('loadError.resetMessage')}
          confirmLabel={t('loadError.resetConfirm')}
          isDestructive
          onConfirm={signOut}
        />
      )}
    </Screen>
  );
}
