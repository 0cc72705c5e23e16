import {useTranslation} from 'react-i18next';

import type {LabelledAction} from '../TextButton';
import {showToast} from './showToast';

export type ShowUndoToast = (
  message: string,
  undo: () => Promise<unknown>,
) => void;

/** Returns a function that shows a toast with Undo, followed by `otherActions`. */
export function useUndoToast(
  otherActions: LabelledAction[] = [],
): ShowUndoToast {
  const {t} = useTranslation();

  function showUndoError(): void {
    showToast({message: t('errors.saveFailed'), isError: true});
  }

  return (message, undo) =>
    showToast({
      message,
      actions: [
        {label: t('actions.undo'), onPress: () => undo().catch(showUndoError)},
        ...otherActions,
      ],
    });
}
