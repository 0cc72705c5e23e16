import {useForm, type UseFormReturn} from 'react-hook-form';

import {parseDuration} from '../../components/form/durationRules';
import {DEFAULT_EFFORT_BY_TYPE} from '../../constants/categories';
import type {EntrySheetParams} from '../../contexts/EntrySheetsContext';
import type {ActivityEntry, Category} from '../../types/records';
import {MS_PER_MINUTE} from '../../utils/dates';
import {createEntryTime} from '../../utils/entryTime';
import {type EntryFormValues, getInitialTime} from './entryForm';
import {
  DEFAULT_DURATION_MINUTES,
  useActivityDefaults,
} from './useActivityDefaults';

export interface ActivityFormValues extends EntryFormValues {
  /** Empty until a category is selected. */
  categoryId: string;
  duration: string;
  effort: number;
}

/** Without a chosen time, the activity ends at `now`. An invalid duration counts as 0. */
export function getActivityInterval(
  values: ActivityFormValues,
  now: Date,
): Pick<ActivityEntry, 'start' | 'utcOffsetMin' | 'durationMin'> {
  const durationMin = parseDuration(values.duration) ?? 0;
  const {timestamp, utcOffsetMin} =
    values.time ??
    createEntryTime(new Date(now.getTime() - durationMin * MS_PER_MINUTE));
  return {start: timestamp, utcOffsetMin, durationMin};
}

interface ActivityForm {
  form: UseFormReturn<ActivityFormValues>;
  /** Fills the duration and effort of a new entry, unless the user has set them. */
  applyCategoryDefaults: (category: Category) => void;
}

export function useActivityForm({
  date,
  entry,
}: EntrySheetParams<ActivityEntry>): ActivityForm {
  const getDefaults = useActivityDefaults();
  const form = useForm<ActivityFormValues>({
    mode: 'onChange',
    defaultValues: {
      categoryId: entry?.categoryId ?? '',
      duration: String(entry?.durationMin ?? DEFAULT_DURATION_MINUTES),
      effort: entry?.effort ?? DEFAULT_EFFORT_BY_TYPE.light,
      time: entry
        ? {timestamp: entry.start, utcOffsetMin: entry.utcOffsetMin}
        : getInitialTime(date),
      note: entry?.note ?? '',
    },
  });
  const {touchedFields} = form.formState;

  function applyCategoryDefaults(category: Category): void {
    const {durationMin, effort} = getDefaults(category);
    if (!entry && !touchedFields.duration) {
      form.setValue('duration', String(durationMin));
    }
    if (!entry && !touchedFields.effort) {
      form.setValue('effort', effort);
    }
  }

  return {form, applyCategoryDefaults};
}
