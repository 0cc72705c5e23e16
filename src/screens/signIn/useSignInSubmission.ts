import {useTranslation} from 'react-i18next';

import {
  type Submission,
  useSubmission,
} from '../../components/form/useSubmission';

export function useSignInSubmission(
  signIn: () => Promise<unknown>,
): Submission<[]> {
  const {t} = useTranslation('signIn');
  // Android 12 to 14 cannot create the token storage's key without a screen lock.
  return useSubmission(signIn, {storage: t('storageFailed')});
}
