import {fireEvent, screen} from '@testing-library/react-native';

import {useDayEntries} from '../src/hooks/entries/useDayEntries';
import {EntryList} from '../src/screens/logging/components/EntryList';
import {LogButtons} from '../src/screens/logging/components/LogButtons';
import {selectFullDiary} from '../src/store/entries/selectors';
import type {AppStore} from '../src/store/types';
import {TEST_DATE} from './factories';
import {pressButton} from './interactions';
import {advanceTime} from './render';

const SHEET_TRANSITION_MS = 500;

/** The log buttons and the entries of `TEST_DATE`. */
export function LoggingScreen() {
  return (
    <>
      <LogButtons />
      <EntryList {...useDayEntries(TEST_DATE)} />
    </>
  );
}

/** Presses a button and waits for the sheet that it opens or closes. */
export async function pressSheetButton(name: string | RegExp) {
  await pressButton(name);
  await advanceTime(SHEET_TRANSITION_MS);
}

export async function typeText(label: string, text: string) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

export async function selectRadio(name: string) {
  await fireEvent.press(screen.getByRole('radio', {name}));
  await advanceTime(0);
}

export function getDiary(store: AppStore) {
  return selectFullDiary(store.getState()).diary;
}
