import Pencil from 'lucide-react-native/icons/pencil';
import type {ReactElement} from 'react';
import type {
  FieldPathByValue,
  FieldValues,
  UseControllerProps,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {FormTextField} from '../../../components/FormTextField';
import {useEntryFormRules} from '../../../hooks/logging/entryForm';

export function NoteField<
  Values extends FieldValues,
  Name extends FieldPathByValue<Values, string>,
>(
  fieldProps: Pick<UseControllerProps<Values, Name>, 'control' | 'name'>,
): ReactElement {
  const {t} = useTranslation('logging');
  const rules = useEntryFormRules();
  return (
    <FormTextField
      rules={rules.note}
      label={t('note.label')}
      isLabelInline
      icon={Pencil}
      multiline
      {...fieldProps}
    />
  );
}
