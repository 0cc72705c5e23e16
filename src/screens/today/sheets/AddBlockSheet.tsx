import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/Button';
import {ErrorNotice} from '../../../components/ErrorNotice';
import {Sheet} from '../../../components/sheet/Sheet';
import {useSheetSubmission} from '../../../components/sheet/useSheetSubmission';
import {addBlock} from '../../../guidance';
import {useNow} from '../../../hooks/clock/useNow';
import {DEFAULT_DURATION_MINUTES} from '../../../hooks/logging/useActivityDefaults';
import type {PlanEdit} from '../../../store/plans/editThunks';
import {getDeviceMinuteOfDay, serializeTime} from '../../../utils/dates';
import {createRecordId} from '../../../utils/recordIds';
import {CategoryPicker} from '../../logging/components/CategoryPicker';
import {usePlanWriter} from '../usePlanWriter';
import {BlockTimingFields} from './BlockTimingFields';
import {createPreview} from './createPreview';
import {ImpactNotice} from './ImpactNotice';
import type {PlanSheetProps} from './planSheetProps';
import {PreviewChart} from './PreviewChart';
import {getNextStartMinute} from './StartTimeField';
import {useBlockForm} from './useBlockForm';

export function AddBlockSheet({sheet, dayPlan}: PlanSheetProps): ReactElement {
  const {t} = useTranslation('today');
  const {editPlan} = usePlanWriter(dayPlan.date);
  const {submit, isSubmitting, errorMessage} = useSheetSubmission(sheet);
  const [id] = useState(createRecordId);
  const [categoryId, setCategoryId] = useState<string | null>(null);
  const {control, timing} = useBlockForm({
    start: serializeTime(getNextStartMinute(getDeviceMinuteOfDay(useNow()))),
    durationMin: DEFAULT_DURATION_MINUTES,
  });

  const block =
    categoryId !== null && timing ? {id, categoryId, ...timing} : null;
  const edit: PlanEdit = blocks => block && addBlock(blocks, block);
  const editedBlocks = edit(dayPlan.blocks);
  const preview = createPreview(dayPlan, editedBlocks);

  return (
    <Sheet
      control={sheet}
      title={t('edit.addTitle')}
      footer={
        <>
          <ErrorNotice message={errorMessage} />
          <Button
            label={t(categoryId === null ? 'edit.chooseCategory' : 'edit.add')}
            disabled={editedBlocks === null}
            isBusy={isSubmitting}
            onPress={() => submit(() => editPlan(edit, t('toasts.added')))}
          />
        </>
      }>
      <CategoryPicker
        value={categoryId}
        onChange={selectedId => setCategoryId(selectedId)}
      />
      <PreviewChart saved={dayPlan} preview={preview} />
      {block && editedBlocks && (
        <ImpactNotice
          saved={dayPlan}
          preview={preview}
          blockId={id}
          requestedStart={block.start}
        />
      )}
      <BlockTimingFields
        control={control}

        isPastMidnight={block !== null && editedBlocks === null}
      />
    </Sheet>
  );
}
