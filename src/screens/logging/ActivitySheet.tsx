import {type ReactElement, useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {CheckboxRow} from '../../components/CheckboxRow';
import {FormSheet} from '../../components/sheet/FormSheet';
import type {SheetControl} from '../../components/sheet/useSheet';
import type {SheetWrite} from '../../components/sheet/useSheetSubmission';
import type {EntrySheetParams} from '../../contexts/EntrySheetsContext';
import {isLeavingBlock} from '../../guidance';
import {useNow} from '../../hooks/clock/useNow';
import {useTimeFormatter} from '../../hooks/formatting/useTimeFormatter';
import {normalizeNote, useEntryFormRules} from '../../hooks/logging/entryForm';
import {
  getActivityInterval,
  useActivityForm,
} from '../../hooks/logging/useActivityForm';
import {useActivitySavedToast} from '../../hooks/logging/useActivitySavedToast';
import {useOverlappingEntry} from '../../hooks/logging/useOverlappingEntry';
import {useMatchingBlock} from '../../hooks/plans/useMatchingBlock';
import type {ActivityEntry} from '../../types/records';
import {parseTime} from '../../utils/dates';
import {createRecordId} from '../../utils/recordIds';
import {ActivityAmountFields} from './components/ActivityAmountFields';
import {CategoryPicker} from './components/CategoryPicker';
import {EntryTimeField} from './components/EntryTimeField';
import {NoteField} from './components/NoteField';
import {OverlapNotice} from './components/OverlapNotice';
import {useEntryWriter} from './useEntryWriter';

interface ActivitySheetProps extends EntrySheetParams<ActivityEntry> {
  sheet: SheetControl;
  onCreateCategory: () => void;
}

export function ActivitySheet({
  sheet,
  date,
  entry,
  onCreateCategory,
}: ActivitySheetProps): ReactElement {
  const {t} = useTranslation('logging');
  const formatTime = useTimeFormatter();
  const rules = useEntryFormRules();
  const showActivitySavedToast = useActivitySavedToast();
  const {saveEntry, deleteEntry} = useEntryWriter('activityEntries', entry);
  const [newEntryId] = useState(createRecordId);
  const [shouldCompleteBlock, setShouldCompleteBlock] = useState(true);

  const {form, applyCategoryDefaults} = useActivityForm({date, entry});
  const {control} = form;
  const {errors, isDirty, dirtyFields, isSubmitting} = form.formState;
  const {field: categoryField} = useController({
    control,
    name: 'categoryId',
    rules: {required: t('activity.missingCategory')},
  });
  const {field: timeField} = useController({
    control,
    name: 'time',
    rules: rules.time,
  });
  const hasUnsavedInput = entry ? isDirty : dirtyFields.note === true;

  const values = form.watch();
  const interval = getActivityInterval(values, useNow());
  const overlappingEntry = useOverlappingEntry({
    id: entry?.id ?? newEntryId,
    ...interval,
  });
  const matchingBlock = useMatchingBlock({
    categoryId: entry ? null : values.categoryId,
    start: new Date(interval.start),
    durationMin: interval.durationMin,
  });

  /** An entry completes a block by having that block's entry id. */
  function getIdentity(): Pick<ActivityEntry, 'id' | 'source'> {
    if (matchingBlock && shouldCompleteBlock) {
      return {id: matchingBlock.entryId, source: 'plan'};
    }
    return entry &&
      !isLeavingBlock(entry, {...interval, categoryId: values.categoryId})
      ? {id: entry.id, source: entry.source}
      : {id: newEntryId, source: 'manual'};
  }

  function saveActivityEntry(): SheetWrite {
    return saveEntry(
      {
        ...getActivityInterval(values, new Date()),
        ...getIdentity(),
        exerciseId: entry?.exerciseId ?? null,
        categoryId: values.categoryId,
        effort: values.effort,
        note: normalizeNote(values.note),
      },
      showActivitySavedToast,
    );
  }

  return (
    <FormSheet
      control={sheet}
      title={t('activity.title')}
      hasUnsavedInput={hasUnsavedInput}
      handleSubmit={form.handleSubmit}
      onSave={saveActivityEntry}
      onDelete={deleteEntry}>
      <CategoryPicker
        value={categoryField.value}
        onChange={(categoryId, category) => {
          categoryField.onChange(categoryId);
          applyCategoryDefaults(category);
        }}
        onCreate={
          hasUnsavedInput ? undefined : () => sheet.close(onCreateCategory)
        }
        errorMessage={errors.categoryId?.message}
      />
      {matchingBlock && (
        <CheckboxRow
          label={t('activity.completeBlock', {
            time: formatTime(parseTime(matchingBlock.block.start)),
          })}
          isChecked={shouldCompleteBlock}
          onChange={setShouldCompleteBlock}
        />
      )}
      <ActivityAmountFields form={form} />
      <EntryTimeField
        kind="activity"
        value={{timestamp: interval.start, utcOffsetMin: interval.utcOffsetMin}}
        isAutomatic={timeField.value === null}
        onChange={timeField.onChange}
        errorMessage={errors.time?.message}
      />
      {overlappingEntry && sheet.isOpen && !isSubmitting && (
        <OverlapNotice entry={overlappingEntry} />
      )}
      <NoteField control={control} name="note" />
    </FormSheet>
  );
}
