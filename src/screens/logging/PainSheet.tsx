import {type ReactElement, useState} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {FormSheet} from '../../components/sheet/FormSheet';
import type {SheetControl} from '../../components/sheet/useSheet';
import type {SheetWrite} from '../../components/sheet/useSheetSubmission';
import type {EntrySheetParams} from '../../contexts/EntrySheetsContext';
import {useNow} from '../../hooks/clock/useNow';
import {
  type EntryFormValues,
  getInitialTime,
  normalizeNote,
  useEntryFormRules,
} from '../../hooks/logging/entryForm';
import type {PainEntry} from '../../types/records';
import {createEntryTime} from '../../utils/entryTime';
import {createRecordId} from '../../utils/recordIds';
import {EntryTimeField} from './components/EntryTimeField';
import {NoteField} from './components/NoteField';
import {PainLevelField} from './components/PainLevelField';
import {parsePainLevel} from './painLevels';
import {useEntryWriter} from './useEntryWriter';

interface PainFormValues extends EntryFormValues {
  level: string;
}

export function PainSheet({
  sheet,
  date,
  entry,
}: EntrySheetParams<PainEntry> & {sheet: SheetControl}): ReactElement {
  const {t} = useTranslation('logging');
  const now = useNow();
  const rules = useEntryFormRules();
  const {saveEntry, deleteEntry} = useEntryWriter('painEntries', entry);
  const [entryId] = useState(() => entry?.id ?? createRecordId());

  const {control, handleSubmit, formState} = useForm<PainFormValues>({
    mode: 'onChange',
    defaultValues: {
      level: entry ? String(entry.level) : '',
      time: entry
        ? {timestamp: entry.at, utcOffsetMin: entry.utcOffsetMin}
        : getInitialTime(date),
      note: entry?.note ?? '',
    },
  });
  const {errors, isDirty, dirtyFields} = formState;
  const {field: levelField} = useController({
    control,
    name: 'level',
    rules: {
      validate: text => parsePainLevel(text) !== null || t('pain.invalidLevel'),
    },
  });
  const {field: timeField} = useController({
    control,
    name: 'time',
    rules: rules.time,
  });

  function savePainEntry(values: PainFormValues): SheetWrite {
    const {timestamp, utcOffsetMin} =
      values.time ?? createEntryTime(new Date());
    const level = parsePainLevel(values.level);
    if (level === null) {
      throw new RangeError(
        `level must be from 0 to 10, received "${values.level}"`,
      );
    }
    return saveEntry({
      id: entryId,
      at: timestamp,
      utcOffsetMin,
      level,
      note: normalizeNote(values.note),
    });
  }

  return (
    <FormSheet
      control={sheet}
      title={t(timeField.value ? 'pain.pastTitle' : 'pain.title')}
      hasUnsavedInput={entry ? isDirty : dirtyFields.note === true}
      handleSubmit={handleSubmit}
      onSave={savePainEntry}
      onDelete={deleteEntry}>
      <PainLevelField
        value={levelField.value}
        onChange={levelField.onChange}
        errorMessage={errors.level?.message}
      />
      <EntryTimeField
        kind="pain"
        value={timeField.value ?? createEntryTime(now)}
        isAutomatic={timeField.value === null}
        onChange={timeField.onChange}
        errorMessage={errors.time?.message}
      />
      <NoteField control={control} name="note" />
    </FormSheet>
  );
}
