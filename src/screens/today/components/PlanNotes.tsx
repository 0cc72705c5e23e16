import Clock from 'lucide-react-native/icons/clock';
import Leaf from 'lucide-react-native/icons/leaf';
import {useMemo, useState} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Notice} from '../../../components/Notice';
import {
  getBaselineMean,
  getEndMinute,
  isBelowActivityFloor,
} from '../../../guidance';
import {useNow} from '../../../hooks/clock/useNow';
import {useGuidanceDiary} from '../../../hooks/entries/useGuidanceDiary';
import type {DayPlan} from '../../../hooks/plans/useDayPlan';
import {getDeviceMinuteOfDay} from '../../../utils/dates';

interface NoteProps {
  dayPlan: DayPlan;
}

/** Shown when most blocks of the draft had already ended at mount, until none is overdue. */
export function LateStartNote({dayPlan}: NoteProps): ReactElement | null {
  const {t} = useTranslation('today');
  const nowMinute = getDeviceMinuteOfDay(useNow());
  const overdueBlocks = dayPlan.blocks.filter(
    block => block.status === 'planned' && getEndMinute(block) <= nowMinute,
  );
  const [isVisible, setIsVisible] = useState(
    dayPlan.status === 'draft' &&
      overdueBlocks.length > dayPlan.blocks.length / 2,
  );

  return isVisible && overdueBlocks.length > 0 ? (
    <Notice
      icon={Clock}
      message={t('plan.lateStart')}
      action={{label: t('plan.dismiss'), onPress: () => setIsVisible(false)}}
    />
  ) : null;
}

/** Shown from the edit that crosses the floor until it is dismissed or the app restarts. */
export function FloorNote({dayPlan}: NoteProps): ReactElement | null {
  const {t} = useTranslation('today');
  const diary = useGuidanceDiary();
  const baselineMean = useMemo(() => getBaselineMean(diary), [diary]);
  const isBelowFloor = isBelowActivityFloor(
    dayPlan.blocks,
    diary.categories,
    baselineMean,
  );
  const [isDismissed, setIsDismissed] = useState(isBelowFloor);

  return isBelowFloor && !isDismissed ? (
    <Notice
      tone="reliever"
      icon={Leaf}
      message={t('plan.belowFloor')}
      action={{label: t('plan.dismiss'), onPress: () => setIsDismissed(true)}}
    />
  ) : null;
}
