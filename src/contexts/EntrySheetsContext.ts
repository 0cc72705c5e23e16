import {createContext, useContext} from 'react';

import type {ActivityEntry, PainEntry} from '../types/records';

export interface EntrySheetParams<Entry> {
  /** Adds an entry to this date instead of at the current time. */
  date?: string;
  /** Edits this entry. */
  entry?: Entry;
}

export interface EntrySheets {
  openPainSheet: (params?: EntrySheetParams<PainEntry>) => void;
  openActivitySheet: (params?: EntrySheetParams<ActivityEntry>) => void;
}

export const EntrySheetsContext = createContext<EntrySheets | null>(null);

export function useEntrySheets(): EntrySheets {
  const entrySheets = useContext(EntrySheetsContext);
  if (entrySheets === null) {
    throw new Error('useEntrySheets requires an EntrySheetsProvider');
  }
  return entrySheets;
}
