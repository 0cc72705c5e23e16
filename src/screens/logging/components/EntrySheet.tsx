import Trash from 'lucide-react-native/icons/trash';
import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/Button';
import {ErrorNotice} from '../../../components/ErrorNotice';
import {IconButton} from '../../../components/IconButton';
import {Sheet} from '../../../components/sheet/Sheet';
import type {SheetControl} from '../../../components/sheet/useSheet';
import {useSubmission} from '../../../hooks/forms/useSubmission';

interface EntrySheetProps extends PropsWithChildren {
  control: SheetControl;
  title: string;
  hasUnsavedInput: boolean;
  onSave: () => Promise<void>;
  onDelete?: () => Promise<void>;
}

export function EntrySheet({
  onSave,
  onDelete,
  ...sheetProps
}: EntrySheetProps): ReactElement {
  const {t} = useTranslation();
  const {submit, isSubmitting, errorMessage} = useSubmission(
    (write: () => Promise<void>) => write(),
  );
  return (
    <Sheet
      {...sheetProps}
      action={
        onDelete && (
          <IconButton
            label={t('actions.delete')}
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
            onPress={() => submit(onSave)}
          />
        </>
      }
    />
  );
}
