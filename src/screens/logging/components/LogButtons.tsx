import Activity from 'lucide-react-native/icons/activity';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {useEntrySheets} from '../../../contexts/EntrySheetsContext';

interface LogButtonsProps {
  date?: string;
  isOnCard?: boolean;
}

export function LogButtons({
  date,
  isOnCard = false,
}: LogButtonsProps): ReactElement {
  const {t} = useTranslation('logging');
  const {openActivitySheet, openPainSheet} = useEntrySheets();
  return (
    <ButtonRow>
      <Button
        label={t('activity.open')}
        icon={Plus}
        onPress={() => openActivitySheet({date})}
      />
      <Button
        label={t('pain.open')}
        icon={Activity}
        variant={isOnCard ? 'tonal' : 'surface'}
        onPress={() => openPainSheet({date})}
      />
    </ButtonRow>
  );
}
