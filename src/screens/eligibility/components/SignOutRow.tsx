import LogOut from 'lucide-react-native/icons/log-out';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ErrorNotice} from '../../../components/ErrorNotice';
import {useSubmission} from '../../../components/form/useSubmission';
import {ListRow} from '../../../components/ListRow';
import {useAccountActions} from '../../../hooks/account/useAccountActions';
import {useUser} from '../../../hooks/account/useUser';

/** Signs out without a confirmation: before onboarding there is no diary to lose. */
export function SignOutRow(): ReactElement {
  const {t} = useTranslation('eligibility');
  const user = useUser();
  const {signOut} = useAccountActions();
  const {submit, errorMessage} = useSubmission(signOut);

  return (
    <>
      <ListRow
        icon={LogOut}
        title={t('account.signOut')}
        subtitle={user?.email}
        onPress={submit}
      />
      <ErrorNotice message={errorMessage} />
    </>
  );
}
