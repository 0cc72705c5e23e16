import Mail from 'lucide-react-native/icons/mail';
import type {ComponentProps, ReactElement} from 'react';
import type {FieldPathByValue, FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {FormTextField} from '../../../components/FormTextField';

/** Catches typing errors only: the server does the full validation. */
const EMAIL_PATTERN = /^[^\s@,]+@[^\s@,.]+(\.[^\s@,.]+)+$/;

export function EmailField<
  Values extends FieldValues,
  Name extends FieldPathByValue<Values, string>,
>(
  fieldProps: Omit<
    ComponentProps<typeof FormTextField<Values, Name>>,
    'label' | 'rules'
  >,
): ReactElement {
  const {t} = useTranslation('signIn');

  function validateEmail(text: string): string | true {
    const email = text.trim();
    if (email === '') {
      return t('email.required');
    }
    return EMAIL_PATTERN.test(email) || t('email.invalid');
  }

  return (
    <FormTextField
      label={t('email.label')}
      placeholder={t('email.placeholder')}
      icon={Mail}
      rules={{validate: validateEmail}}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
