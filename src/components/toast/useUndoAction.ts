import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import type {LabelledAction} from '../TextButton';
import {showToast} from './showToast';

/** Returns a function that creates the Undo action of a toast. The action reports a rejected `undo`. */
export function useUndoAction(): (
  undo: () => Promise<unknown>,
) => LabelledAction {
  const {t} = useTranslation();
  return useCallback(
    undo => ({
      label: t('actions.undo'),
      onPress: () =>
        undo().catch(() =>
          showToast({message: t('errors.saveFailed'), isError: true}),
        ),
    }),
    [t],
  );
}
