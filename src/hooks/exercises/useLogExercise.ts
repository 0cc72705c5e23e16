import {useState} from 'react';

import {
  DEFAULT_EFFORT_BY_TYPE,
  STARTER_CATEGORIES,
  type StarterCategoryKey,
} from '../../constants/categories';
import type {Exercise, ExerciseKind} from '../../types/exercises';
import type {ActivityEntry, RecordDraft} from '../../types/records';
import {getDeviceUtcOffsetMin, MS_PER_MINUTE} from '../../utils/dates';
import {createRecordId} from '../../utils/recordIds';
import {useEnsureStarterCategory} from '../categories/useEnsureStarterCategory';
import {useRecordActions} from '../records/useRecordActions';

const CATEGORY_KEYS_BY_KIND: Record<ExerciseKind, StarterCategoryKey> = {
  rehab: 'gentleExercise',
  relaxation: 'relaxation',
  mindfulness: 'relaxation',
};

type LogExercise = (
  durationMin: number,
) => Promise<{deleteEntry: () => Promise<void>}>;

/**
 * Returns a function that logs `exercise` as an activity that has just ended.
 * All calls from one mounted component write the same entry, so a double tap logs one.
 */
export function useLogExercise(exercise: Exercise): LogExercise {
  const [entryId] = useState(createRecordId);
  const ensureStarterCategory = useEnsureStarterCategory();
  const {saveRecord, deleteRecord} = useRecordActions();

  return async durationMin => {
    const categoryKey = CATEGORY_KEYS_BY_KIND[exercise.kind];
    const start = new Date(Date.now() - durationMin * MS_PER_MINUTE);
    const entry: RecordDraft<ActivityEntry> = {
      id: entryId,
      categoryId: await ensureStarterCategory(categoryKey),
      start: start.toISOString(),
      utcOffsetMin: getDeviceUtcOffsetMin(start),
      durationMin,
      effort: DEFAULT_EFFORT_BY_TYPE[STARTER_CATEGORIES[categoryKey].type],
      note: null,
      source: 'exercise',
      exerciseId: exercise.id,
    };
    await saveRecord('activityEntries', entry);
    return {deleteEntry: () => deleteRecord('activityEntries', entry)};
  };
}
