import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Notice} from '../../../components/Notice';
import {useExpiredSession} from '../../../hooks/account/useExpiredSession';

export function ExpiredSessionNotice(): ReactElement | null {
  const {t} = useTranslation('signIn');
  const expiredSession = useExpiredSession();
  if (expiredSession === null) {
    return null;
  }

  const {email, unsentCount} = expiredSession;
  const hasUnsentChanges = unsentCount > 0;
  return (
    <Notice
      icon={LockKeyhole}
      tone={hasUnsentChanges ? 'caution' : 'primary'}
      title={t('expiredSession.title')}
      message={
        hasUnsentChanges
          ? t('expiredSession.unsent', {count: unsentCount, email})
          : t('expiredSession.message')
      }
    />
  );
}
