/** Fields that the pain form and the activity form share. */
import {useTranslation} from 'react-i18next';

import {MAX_NOTE_LENGTH} from '../../constants/limits';
import {
  createDeviceInstant,
  getDeviceDate,
  MINUTES_PER_DAY,
} from '../../utils/dates';
import {createEntryTime, type EntryTime} from '../../utils/entryTime';
import {countCodePoints} from '../../utils/textInput';

export interface EntryFormValues {
  /** Null until the user chooses a time; the entry then follows the clock. */
  time: EntryTime | null;
  note: string;
}

/** Returns noon on a past `date`, otherwise null. */
export function getInitialTime(date: string | undefined): EntryTime | null {
  const isPastDate = date !== undefined && date < getDeviceDate(new Date());
  return isPastDate
    ? createEntryTime(createDeviceInstant(date, MINUTES_PER_DAY / 2))
    : null;
}

export function normalizeNote(note: string): string | null {
  return note.trim() || null;
}

type EntryFormRules = {
  [Name in keyof EntryFormValues]: {
    validate: (value: EntryFormValues[Name]) => true | string;
  };
};

export function useEntryFormRules(): EntryFormRules {
  const {t} = useTranslation('logging');
  return {
    time: {
      validate: time =>
        time === null ||
        Date.parse(time.timestamp) <= Date.now() ||
        t('time.inFuture'),
    },
    note: {
      validate: note => {
        const length = countCodePoints(note.trim());
        return (
          length <= MAX_NOTE_LENGTH ||
          t('note.tooLong', {max: MAX_NOTE_LENGTH, length})
        );
      },
    },
  };
}
