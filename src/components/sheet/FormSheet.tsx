import Trash from 'lucide-react-native/icons/trash';
import type {PropsWithChildren, ReactElement} from 'react';
import type {FieldValues, UseFormHandleSubmit} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Button} from '../Button';
import {ErrorNotice} from '../ErrorNotice';
import {IconButton} from '../IconButton';
import {Sheet} from './Sheet';
import type {SheetControl} from './useSheet';
import {type SheetWrite, useSheetSubmission} from './useSheetSubmission';

interface FormSheetProps<Values extends FieldValues> extends PropsWithChildren {
  control: SheetControl;
  title: string;
  subtitle?: string;
  hasUnsavedInput: boolean;
  handleSubmit: UseFormHandleSubmit<Values>;
  /** Called only with valid `values`. */
  onSave: (values: Values) => SheetWrite;
  onDelete?: () => SheetWrite;
  deleteLabel?: string;
}

/** A sheet with Save and an optional Delete. It closes after a successful write. */
export function FormSheet<Values extends FieldValues>({
  handleSubmit,
  onSave,
  onDelete,
  deleteLabel,
  ...sheetProps
}: FormSheetProps<Values>): ReactElement {
  const {t} = useTranslation();
  const {submit, isSubmitting, errorMessage} = useSheetSubmission(
    sheetProps.control,
  );
  return (
    <Sheet
      {...sheetProps}
      action={
        onDelete && (
          <IconButton
            label={deleteLabel ?? t('actions.delete')}
            icon={Trash}
            color="trigger"
            background="triggerContainer"
            onPress={() => submit(onDelete)}
          />
        )
      }
      footer={
        <>
          <ErrorNotice message={errorMessage} />
          <Button
            label={t('actions.save')}
            isBusy={isSubmitting}
            onPress={handleSubmit(values => submit(() => onSave(values)))}
          />
        </>
      }
    />
  );
}
