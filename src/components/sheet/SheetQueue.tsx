import without from 'lodash/without';
import {createContext, useContext, useEffect, useId, useState} from 'react';
import type {
  Dispatch,
  PropsWithChildren,
  ReactElement,
  SetStateAction,
} from 'react';

type SheetQueueState = [string[], Dispatch<SetStateAction<string[]>>];

const SheetQueueContext = createContext<SheetQueueState | null>(null);

/** iOS cannot present a modal beside another one, so mounted sheets are presented in FIFO order. */
export function SheetQueueProvider({
  children,
}: PropsWithChildren): ReactElement {
  const queueState = useState<string[]>([]);
  return <SheetQueueContext value={queueState}>{children}</SheetQueueContext>;
}

export function useIsFirstInSheetQueue(): boolean {
  const queueState = useContext(SheetQueueContext);
  if (queueState === null) {
    throw new Error('useIsFirstInSheetQueue requires a SheetQueueProvider');
  }
  const [sheetIds, setSheetIds] = queueState;
  const sheetId = useId();

  useEffect(() => {
    setSheetIds(current => [...current, sheetId]);
    return () => setSheetIds(current => without(current, sheetId));
  }, [sheetId, setSheetIds]);

  return sheetIds[0] === sheetId;
}
