import isMatch from 'lodash/isMatch';
import Check from 'lucide-react-native/icons/check';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {ErrorNotice} from '../../../components/ErrorNotice';
import {Notice} from '../../../components/Notice';
import {Sheet} from '../../../components/sheet/Sheet';
import {
  type SheetWrite,
  useSheetSubmission,
} from '../../../components/sheet/useSheetSubmission';
import {changeBlock, setBlockStatus} from '../../../guidance';
import type {PlanEdit} from '../../../store/plans/editThunks';
import type {BlockDetails} from '../components/BlockRow';
import {usePlanWriter} from '../usePlanWriter';
import {BlockTimingFields} from './BlockTimingFields';
import {createPreview} from './createPreview';
import {ImpactNotice} from './ImpactNotice';
import type {PlanSheetProps} from './planSheetProps';
import {PreviewChart} from './PreviewChart';
import {useBlockForm} from './useBlockForm';
import {useBlockHeader} from './useBlockHeader';

/** Edits a planned block, or returns a skipped one to the plan. */
export function BlockSheet({
  sheet,
  dayPlan,
  block,
  category,
  classification,
}: PlanSheetProps & BlockDetails): ReactElement {
  const {t} = useTranslation('today');
  const header = useBlockHeader({category, classification});
  const writer = usePlanWriter(dayPlan.date);
  const {submit, isSubmitting, errorMessage} = useSheetSubmission(sheet);
  const {control, timing} = useBlockForm(block);

  const {name} = category;
  const isSkipped = block.status === 'skipped';
  const isChanged = timing !== null && (isSkipped || !isMatch(block, timing));
  const edit: PlanEdit = blocks =>
    isChanged
      ? changeBlock(
          setBlockStatus(blocks, block.id, 'planned'),
          block.id,
          timing,
        )
      : blocks;
  const editedBlocks = edit(dayPlan.blocks);
  const isValid = timing !== null && editedBlocks !== null;
  const preview = createPreview(dayPlan, editedBlocks);

  const saveBlock = (): SheetWrite =>
    writer.editPlan(
      edit,
      t(isSkipped ? 'toasts.restored' : 'toasts.changed', {name}),
    );
  const completeBlock = (): SheetWrite =>
    writer.completeBlock(block.id, category, edit);
  const skipBlock = (): SheetWrite =>
    writer.editPlan(
      blocks => setBlockStatus(blocks, block.id, 'skipped'),
      t('toasts.skipped', {name}),
    );

  return (
    <Sheet
      control={sheet}
      {...header}
      footer={
        <>
          <ErrorNotice message={errorMessage} />
          <Button
            label={t(isSkipped ? 'edit.restore' : 'edit.save')}
            disabled={!isChanged || !isValid}
            isBusy={isSubmitting}
            onPress={() => submit(saveBlock)}
          />
        </>
      }>
      <PreviewChart saved={dayPlan} preview={preview} />
      {isChanged && isValid ? (
        <ImpactNotice
          saved={dayPlan}
          preview={preview}
          blockId={block.id}
          requestedStart={timing.start}
        />
      ) : (
        <Notice icon={SlidersHorizontal} message={t('impact.unchanged')} />
      )}
      <BlockTimingFields
        control={control}

        isPastMidnight={editedBlocks === null}
      />
      {!isSkipped && (
        <ButtonRow>
          <Button
            variant="tonal"
            icon={Check}
            label={t('edit.markDone')}
            disabled={!isValid}
            onPress={() => submit(completeBlock)}
          />
          <Button
            variant="tonal"
            icon={SkipForward}
            label={t('edit.skip')}
            onPress={() => submit(skipBlock)}
          />
        </ButtonRow>
      )}
    </Sheet>
  );
}
