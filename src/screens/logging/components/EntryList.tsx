import sortBy from 'lodash/sortBy';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {Diary} from '../../../types/records';
import {ActivityEntryRow} from './ActivityEntryRow';
import {PainEntryRow} from './PainEntryRow';

/** Both kinds of entry in time order. */
export function EntryList({
  activityEntries,
  painEntries,
}: Pick<Diary, 'activityEntries' | 'painEntries'>): ReactElement {
  const entries = sortBy([...activityEntries, ...painEntries], entry =>
    'at' in entry ? entry.at : entry.start,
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
