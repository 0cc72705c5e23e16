import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ListRow} from '../../../components/ListRow';
import {useEntrySheets} from '../../../contexts/EntrySheetsContext';
import {useTimeFormatter} from '../../../hooks/formatting/useTimeFormatter';
import type {PainEntry} from '../../../types/records';
import {getLocalMinuteOfDay} from '../../../utils/dates';
import {joinDetails} from '../../../utils/formatting';
import {getPainBand} from '../painLevels';
import {PainLevelTile} from './PainLevelTile';

export function PainEntryRow({entry}: {entry: PainEntry}): ReactElement {
  const {t} = useTranslation('logging');
  const formatTime = useTimeFormatter();
  const {openPainSheet} = useEntrySheets();
  const title = t(`pain.rowTitles.${getPainBand(entry.level)}`);
  const details = joinDetails([
    formatTime(getLocalMinuteOfDay(entry.at, entry.utcOffsetMin)),
    entry.note,
  ]);

  return (
    <ListRow
      leading={<PainLevelTile level={entry.level} />}
      title={title}
      subtitle={details}
      accessibilityLabel={t('pain.rowLabel', {
        title,
        level: entry.level,
        details,
      })}
      onPress={() => openPainSheet({entry})}
    />
  );
}
