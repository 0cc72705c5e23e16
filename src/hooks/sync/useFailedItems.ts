import {selectFailedItems} from '../../store/sync/selectors';
import type {FailedItem} from '../../types/sync';
import {useAppSelector} from '../useStore';

/** The records that the server refused. Saving one again makes it pending. */
export function useFailedItems(): FailedItem[] {
  return useAppSelector(selectFailedItems);
}
