import {useDayEntries} from '../src/hooks/entries/useDayEntries';
import {EntryList} from '../src/screens/logging/components/EntryList';
import {LogButtons} from '../src/screens/logging/components/LogButtons';
import {selectFullDiary} from '../src/store/entries/selectors';
import type {AppStore} from '../src/store/types';
import {TEST_DATE} from './factories';

/** The log buttons and the entries of `TEST_DATE`. */
export function LoggingScreen() {
  return (
    <>
      <LogButtons />
      <EntryList {...useDayEntries(TEST_DATE)} />
    </>
  );
}

export function getDiary(store: AppStore) {
  return selectFullDiary(store.getState()).diary;
}
