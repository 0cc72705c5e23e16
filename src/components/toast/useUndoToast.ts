import type {LabelledAction} from '../TextButton';
import {showToast} from './showToast';
import {useUndoAction} from './useUndoAction';

export type ShowUndoToast = (
  message: string,
  undo: () => Promise<unknown>,
) => void;

/** Returns a function that shows a toast with Undo, followed by `otherActions`. */
export function useUndoToast(
  otherActions: LabelledAction[] = [],
): ShowUndoToast {
  const createUndoAction = useUndoAction();
  return (message, undo) =>
    showToast({message, actions: [createUndoAction(undo), ...otherActions]});
}
