import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {ErrorNotice} from '../../../components/ErrorNotice';
import {Notice} from '../../../components/Notice';
import {Sheet} from '../../../components/sheet/Sheet';
import {useSheetSubmission} from '../../../components/sheet/useSheetSubmission';
import {useEntrySheets} from '../../../contexts/EntrySheetsContext';
import {useBlockEntry} from '../../../hooks/plans/useBlockEntry';
import type {BlockDetails} from '../components/BlockRow';
import {usePlanWriter} from '../usePlanWriter';
import type {PlanSheetProps} from './planSheetProps';
import {useBlockHeader} from './useBlockHeader';

export function DoneBlockSheet({
  sheet,
  dayPlan,
  block,
  ...details
}: PlanSheetProps & BlockDetails): ReactElement {
  const {t} = useTranslation('today');
  const header = useBlockHeader(details);
  const entry = useBlockEntry(block.id);
  const {openActivitySheet} = useEntrySheets();
  const {reopenBlock} = usePlanWriter(dayPlan.date);
  const {submit, isSubmitting, errorMessage} = useSheetSubmission(sheet);

  return (
    <Sheet
      control={sheet}
      {...header}
      footer={
        <ButtonRow>
          <Button
            variant="tonal"
            icon={Pencil}
            label={t('edit.editEntry')}
            onPress={() => sheet.close(() => openActivitySheet({entry}))}
          />
          <Button
            variant="tonal"
            icon={Undo2}
            label={t('edit.markNotDone')}
            isBusy={isSubmitting}
            onPress={() =>
              submit(() => reopenBlock(block.id, details.category))
            }
          />
        </ButtonRow>
      }>
      <Notice
        tone="reliever"
        icon={CircleCheck}
        message={t('edit.doneMessage', {count: block.durationMin})}
      />
      <ErrorNotice message={errorMessage} />
    </Sheet>
  );
}
