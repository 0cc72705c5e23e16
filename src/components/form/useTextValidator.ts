import {useTranslation} from 'react-i18next';

import {collapseWhitespace} from '../../utils/collapseWhitespace';
import {countCodePoints} from '../../utils/textInput';

/** Returns the validator of a required text that is saved with collapsed whitespace. */
export function useTextValidator(
  maxLength: number,
  requiredMessage: string,
): (text: string) => true | string {
  const {t} = useTranslation();
  return text => {
    const length = countCodePoints(collapseWhitespace(text));
    if (length === 0) {
      return requiredMessage;
    }
    return length <= maxLength || t('errors.textTooLong', {maxLength, length});
  };
}
