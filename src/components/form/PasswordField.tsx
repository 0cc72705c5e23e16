import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import {type ComponentProps, type ReactElement, useState} from 'react';
import type {FieldPathByValue, FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {FormTextField} from '../FormTextField';
import {IconButton} from '../IconButton';

export function PasswordField<
  Values extends FieldValues,
  Name extends FieldPathByValue<Values, string>,
>({
  purpose,
  ...fieldProps
}: ComponentProps<typeof FormTextField<Values, Name>> & {
  /** Tells a password manager whether to fill a stored password or to suggest one. */
  purpose: 'current' | 'new';
}): ReactElement {
  const {t} = useTranslation('signIn');
  const [isVisible, setIsVisible] = useState(false);

  return (
    <FormTextField
      icon={KeyRound}
      secureTextEntry={!isVisible}
      autoComplete={`${purpose}-password`}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          label={t(isVisible ? 'password.hide' : 'password.show')}
          icon={isVisible ? EyeOff : Eye}
          color="textSecondary"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
