import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useSheet} from '../../../components/sheet/useSheet';
import {showToast} from '../../../components/toast/showToast';
import {useCategoriesById} from '../../../hooks/categories/useCategories';
import type {DayPlan} from '../../../hooks/plans/useDayPlan';
import {BlockSheet} from '../sheets/BlockSheet';
import {DoneBlockSheet} from '../sheets/DoneBlockSheet';
import {usePlanWriter} from '../usePlanWriter';
import {type BlockDetails, BlockRow} from './BlockRow';

export function BlockList({dayPlan}: {dayPlan: DayPlan}): ReactElement {
  const {t} = useTranslation();
  const categoriesById = useCategoriesById();
  const writer = usePlanWriter(dayPlan.date);
  const sheet = useSheet<BlockDetails & {dayPlan: DayPlan}>();
  const OpenSheet =
    sheet.params?.block.status === 'done' ? DoneBlockSheet : BlockSheet;

  const rows = dayPlan.blocks.flatMap((block): BlockDetails[] => {
    const category = categoriesById[block.categoryId];
    const classification =
      dayPlan.effects.find(effect => effect.categoryId === block.categoryId)
        ?.classification ?? 'insufficientData';
    return category ? [{block, category, classification}] : [];
  });

  function completeBlock({block, category}: BlockDetails): void {
    writer.completeBlock(block.id, category).then(
      showConfirmation => showConfirmation(),
      () => showToast({message: t('errors.saveFailed'), isError: true}),
    );
  }

  return (
    <View className="-my-1.5">
      {rows.map(details => (
        <BlockRow
          key={details.block.id}
          {...details}
          onOpen={() => sheet.open({...details, dayPlan})}
          onComplete={() => completeBlock(details)}
        />
      ))}
      {sheet.params && <OpenSheet sheet={sheet} {...sheet.params} />}
    </View>
  );
}
