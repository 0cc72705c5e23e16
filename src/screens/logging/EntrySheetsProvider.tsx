import {useMemo} from 'react';
import type {PropsWithChildren, ReactElement} from 'react';

import {useSheet} from '../../components/sheet/useSheet';
import {EntrySheetsContext} from '../../contexts/EntrySheetsContext';
import type {
  EntrySheetParams,
  EntrySheets,
} from '../../contexts/EntrySheetsContext';
import type {ActivityEntry, PainEntry} from '../../types/records';
import {ActivitySheet} from './ActivitySheet';
import {PainSheet} from './PainSheet';

export function EntrySheetsProvider({
  onCreateCategory,
  children,
}: PropsWithChildren<{onCreateCategory: () => void}>): ReactElement {
  const {open: openPain, ...painSheet} =
    useSheet<EntrySheetParams<PainEntry>>();
  const {open: openActivity, ...activitySheet} =
    useSheet<EntrySheetParams<ActivityEntry>>();
  const entrySheets = useMemo<EntrySheets>(
    () => ({
      openPainSheet: (params = {}) => openPain(params),
      openActivitySheet: (params = {}) => openActivity(params),
    }),
    [openPain, openActivity],
  );

  return (
    <EntrySheetsContext value={entrySheets}>
      {children}
      {painSheet.params && (
        <PainSheet sheet={painSheet} {...painSheet.params} />
      )}
      {activitySheet.params && (
        <ActivitySheet
          sheet={activitySheet}
          onCreateCategory={onCreateCategory}
          {...activitySheet.params}
        />
      )}
    </EntrySheetsContext>
  );
}
