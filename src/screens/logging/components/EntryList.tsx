import sortBy from 'lodash/sortBy';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {Diary} from '../../../types/records';
import {getEntryTimestamp} from '../../../utils/entryTime';
import {ActivityEntryRow} from './ActivityEntryRow';
import {PainEntryRow} from './PainEntryRow';

/** Both kinds of entry in time order. */
export function EntryList({
  activityEntries,
  painEntries,
}: Pick<Diary, 'activityEntries' | 'painEntries'>): ReactElement {
  const entries = sortBy(
    [...activityEntries, ...painEntries],
    getEntryTimestamp,
  );
  return (
    <View>
      {entries.map(entry =>
        'at' in entry ? (
          <PainEntryRow key={entry.id} entry={entry} />
        ) : (
          <ActivityEntryRow key={entry.id} entry={entry} />
        ),
      )}
    </View>
  );
}
