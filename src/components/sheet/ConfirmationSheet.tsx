import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../AppText';
import {Button} from '../Button';
import {ButtonRow} from '../ButtonRow';
import {ErrorNotice} from '../ErrorNotice';
import {useSubmission} from '../form/useSubmission';
import {Sheet} from './Sheet';
import type {SheetControl} from './useSheet';

interface ConfirmationSheetProps extends PropsWithChildren {
  sheet: SheetControl;
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive: boolean;
  onConfirm: () => Promise<void>;
}

export function ConfirmationSheet({
  sheet,
  title,
  message,
  confirmLabel,
  isDestructive,
  onConfirm,
  children,
}: ConfirmationSheetProps): ReactElement {
  const {t} = useTranslation();
  const {submit, isSubmitting, errorMessage} = useSubmission(async () => {
    await onConfirm();
    sheet.close();
  });

  return (
    <Sheet
      control={sheet}
      title={title}
      footer={
        <ButtonRow>
          <Button
            variant="tonal"
            label={t('actions.cancel')}
            onPress={sheet.close}
          />
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            isBusy={isSubmitting}
            onPress={submit}
          />
        </ButtonRow>
      }>
      {children}
      <AppText color="textSecondary">{message}</AppText>
      <ErrorNotice message={errorMessage} />
    </Sheet>
  );
}
