import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Notice} from '../../../components/Notice';
import {ConfirmationSheet} from '../../../components/sheet/ConfirmationSheet';
import type {SheetControl} from '../../../components/sheet/useSheet';
import {useAccountActions} from '../../../hooks/account/useAccountActions';
import {useSyncStatus} from '../../../hooks/sync/useSyncStatus';

export function SignOutSheet({sheet}: {sheet: SheetControl}): ReactElement {
  const {t} = useTranslation('settings');
  const {signOut} = useAccountActions();
  const {unsentCount} = useSyncStatus();
  const hasUnsentChanges = unsentCount > 0;

  return (
    <ConfirmationSheet
      sheet={sheet}
      title={t('signOut.question')}
      message={t('signOut.message')}
      confirmLabel={t(
        hasUnsentChanges ? 'signOut.confirmWithUnsent' : 'signOut.confirm',
      )}
      isDestructive={hasUnsentChanges}
      onConfirm={signOut}>
      {hasUnsentChanges && (
        <Notice
          isAlert
          tone="trigger"
          icon={CloudAlert}
          message={t('signOut.unsent', {count: unsentCount})}
        />
      )}
    </ConfirmationSheet>
  );
}
