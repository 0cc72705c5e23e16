import {useTranslation} from 'react-i18next';

import {
  type ShowUndoToast,
  useUndoToast,
} from '../../components/toast/useUndoToast';
import {useEntrySheets} from '../../contexts/EntrySheetsContext';

/** Returns a function that confirms a logged activity and offers Undo and "Log pain now". */
export function useActivitySavedToast(): ShowUndoToast {
  const {t} = useTranslation('logging');
  const {openPainSheet} = useEntrySheets();
  return useUndoToast([{label: t('pain.openNow'), onPress: openPainSheet}]);
}
