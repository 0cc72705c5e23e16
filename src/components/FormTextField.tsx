import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import type {
  FieldPathByValue,
  FieldValues,
  UseControllerProps,
} from 'react-hook-form';

import {TextField} from './TextField';
import type {TextFieldProps} from './TextField';

/** A `TextField` bound to a string field of a react-hook-form form. */
export function FormTextField<
  Values extends FieldValues,
  Name extends FieldPathByValue<Values, string>,
>({
  control,
  name,
  rules,
  ...fieldProps
}: TextFieldProps &
  Pick<
    UseControllerProps<Values, Name>,
    'control' | 'name' | 'rules'
  >): ReactElement {
  const {field, fieldState} = useController({control, name, rules});
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      errorMessage={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
