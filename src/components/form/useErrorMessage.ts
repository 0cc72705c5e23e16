import {useTranslation} from 'react-i18next';

import type {ErrorCode} from '../../utils/errors';

export type ErrorMessages = Partial<Record<ErrorCode, string>>;

export function useErrorMessage(
  overrides: ErrorMessages = {},
): (errorCode: ErrorCode) => string {
  const {t} = useTranslation(['errors', 'common']);
  return errorCode =>
    overrides[errorCode] ??
    (errorCode === 'storage' ? t('common:errors.saveFailed') : t(errorCode));
}
