import {useTranslation} from 'react-i18next';

import {showToast} from '../../components/toast/showToast';
import {useUndoAction} from '../../components/toast/useUndoAction';
import {useEntrySheets} from '../../contexts/EntrySheetsContext';

/** Returns a function that confirms a logged activity and offers Undo and "Log pain now". */
export function useActivitySavedToast(): (
  message: string,
  undo: () => Promise<unknown>,
) => void {
  const {t} = useTranslation('logging');
  const createUndoAction = useUndoAction();
  const {openPainSheet} = useEntrySheets();
  return (message, undo) =>
    showToast({
      message,
      actions: [
        createUndoAction(undo),
        {label: t('pain.openNow'), onPress: openPainSheet},
      ],
    });
}
