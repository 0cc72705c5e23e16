import {useEffect, useMemo} from 'react';
import type {PropsWithChildren, ReactElement} from 'react';

import {useSheet} from '../../components/sheet/useSheet';
import {EntrySheetsContext} from '../../contexts/EntrySheetsContext';
import type {
  EntrySheetParams,
  EntrySheets,
} from '../../contexts/EntrySheetsContext';
import {useUser} from '../../hooks/account/useUser';
import type {ActivityEntry, PainEntry} from '../../types/records';
import {ActivitySheet} from './ActivitySheet';
import {PainSheet} from './PainSheet';

export function EntrySheetsProvider({
  onCreateCategory,
  children,
}: PropsWithChildren<{onCreateCategory: () => void}>): ReactElement {
  const painSheet = useSheet<EntrySheetParams<PainEntry>>();
  const activitySheet = useSheet<EntrySheetParams<ActivityEntry>>();
  const {open: openPain, close: closePain} = painSheet;
  const {open: openActivity, close: closeActivity} = activitySheet;
  const hasUser = useUser() !== null;

  // The account can be deleted on another device while a sheet is open.
  useEffect(() => {
    if (!hasUser) {
      closePain();
      closeActivity();
    }
  }, [hasUser, closePain, closeActivity]);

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
