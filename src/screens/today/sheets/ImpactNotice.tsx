import compact from 'lodash/compact';
import MoveRight from 'lucide-react-native/icons/move-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Notice} from '../../../components/Notice';
import {useTimeFormatter} from '../../../hooks/formatting/useTimeFormatter';
import {parseTime} from '../../../utils/dates';
import {measureImpact} from './measureImpact';
import type {PreviewProps} from './PreviewChart';

const DIRECTION_STYLES = {
  higher: {tone: 'trigger', icon: TrendingUp},
  lower: {tone: 'reliever', icon: TrendingDown},
  same: {tone: 'neutral', icon: MoveRight},
} as const;

interface ImpactNoticeProps extends PreviewProps {
  blockId: string;
  requestedStart: string;
}

function getDirection(levelChange: number): keyof typeof DIRECTION_STYLES {
  if (levelChange === 0) {
    return 'same';
  }
  return levelChange > 0 ? 'higher' : 'lower';
}

export function ImpactNotice({
  saved,
  preview,
  blockId,
  requestedStart,
}: ImpactNoticeProps): ReactElement {
  const {t} = useTranslation('today');
  const formatTime = useTimeFormatter();
  const {addedMinutes, levelChange, shiftedCount} = measureImpact(
    saved,
    preview,
    blockId,
  );
  const direction = getDirection(levelChange);
  const amount = Math.abs(levelChange);
  const subject = t(addedMinutes > 0 ? 'impact.longer' : 'impact.shorter', {
    count: Math.abs(addedMinutes),
  });
  const delayedBlock = preview.blocks.find(
    ({id, start}) => id === blockId && start !== requestedStart,
  );

  const sentences = compact([
    addedMinutes === 0
      ? t(`impact.move.${direction}`, {amount})
      : t(`impact.duration.${direction}`, {subject, amount}),
    delayedBlock &&
      t('impact.delayed', {time: formatTime(parseTime(delayedBlock.start))}),
    shiftedCount > 0 && t('impact.shifted', {count: shiftedCount}),
  ]);
  return (
    <Notice
      isAlert
      message={sentences.join(' ')}
      {...DIRECTION_STYLES[direction]}
    />
  );
}
