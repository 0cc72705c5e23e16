import difference from 'lodash/difference';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {ErrorNotice} from '../../../components/ErrorNotice';
import {Sheet} from '../../../components/sheet/Sheet';
import {useSheetSubmission} from '../../../components/sheet/useSheetSubmission';
import {applyFlareDay, isFlareDay} from '../../../guidance';
import {useCategories} from '../../../hooks/categories/useCategories';
import {useNow} from '../../../hooks/clock/useNow';
import type {PlanBlock} from '../../../types/records';
import {getDeviceMinuteOfDay} from '../../../utils/dates';
import {usePlanWriter} from '../usePlanWriter';
import {createPreview} from './createPreview';
import {FlareAdvice, FlareExerciseRow, HalvedBlockRow} from './FlareRows';
import type {PlanSheetProps} from './planSheetProps';
import {PreviewChart} from './PreviewChart';

export function FlareSheet({sheet, dayPlan}: PlanSheetProps): ReactElement {
  const {t} = useTranslation('today');
  const categories = useCategories();
  const nowMinute = getDeviceMinuteOfDay(useNow());
  const {editPlan} = usePlanWriter(dayPlan.date);
  const {submit, isSubmitting, errorMessage} = useSheetSubmission(sheet);

  const edit = (blocks: PlanBlock[]): PlanBlock[] =>
    applyFlareDay(blocks, categories, nowMinute);
  const preview = createPreview(dayPlan, edit(dayPlan.blocks));
  const halvedBlocks = difference(preview.blocks, dayPlan.blocks);
  const hasChanges = halvedBlocks.length > 0;
  const unchangedMessage = t(
    isFlareDay(dayPlan.blocks)
      ? 'flare.alreadyApplied'
      : 'flare.nothingToHalve',
  );

  return (
    <Sheet
      control={sheet}
      title={t('flare.title')}
      subtitle={t('flare.subtitle')}
      footer={
        hasChanges ? (
          <>
            <ErrorNotice message={errorMessage} />
            <Button
              label={t('flare.accept')}
              isBusy={isSubmitting}
              onPress={() => submit(() => editPlan(edit, t('toasts.flare')))}
            />
          </>
        ) : (
          <Button label={t('flare.close')} onPress={sheet.close} />
        )
      }>
      {hasChanges && <PreviewChart saved={dayPlan} preview={preview} />}
      <AppText>{hasChanges ? t('flare.preview') : unchangedMessage}</AppText>
      <View>
        {halvedBlocks.map(block => (
          <HalvedBlockRow key={block.id} block={block} />
        ))}
        <FlareExerciseRow sheet={sheet} />
      </View>
      <FlareAdvice sheet={sheet} />
    </Sheet>
  );
}
