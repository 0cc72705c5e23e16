import {useTranslation} from 'react-i18next';

import type {ErrorCode} from '../../utils/errors';

export function useErrorMessage(): (errorCode: ErrorCode) => string {
  const {t} = useTranslation(['errors', 'common']);
  return errorCode =>
    errorCode === 'storage' ? t('common:errors.saveFailed') : t(errorCode);
}
