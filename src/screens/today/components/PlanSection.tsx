import Feather from 'lucide-react-native/icons/feather';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Notice} from '../../../components/Notice';
import {useSheet} from '../../../components/sheet/useSheet';
import {isFlareDay, isPainAboveCurve} from '../../../guidance';
import {useDayEntries} from '../../../hooks/entries/useDayEntries';
import type {DayPlan} from '../../../hooks/plans/useDayPlan';
import {LogButtons} from '../../logging/components/LogButtons';
import {FlareSheet} from '../sheets/FlareSheet';
import {ExpectedPainCard} from './ExpectedPainCard';
import {PlanCard} from './PlanCard';
import {UnlockCard} from './UnlockCard';

export function PlanSection({dayPlan}: {dayPlan: DayPlan}): ReactElement {
  const {t} = useTranslation('today');
  const {painEntries} = useDayEntries(dayPlan.date);
  const flareSheet = useSheet<{dayPlan: DayPlan}>();
  const openFlareSheet = (): void => flareSheet.open({dayPlan});
  const shouldOfferFlareDay =
    isPainAboveCurve(dayPlan.curve, painEntries) && !isFlareDay(dayPlan.blocks);

  return (
    <>
      <UnlockCard dayPlan={dayPlan} />
      <ExpectedPainCard dayPlan={dayPlan}>
        {shouldOfferFlareDay && (
          <Notice
            tone="primary"
            icon={Feather}
            title={t('flare.offerTitle')}
            message={t('flare.offerMessage')}
            action={{label: t('flare.offerAction'), onPress: openFlareSheet}}
          />
        )}
      </ExpectedPainCard>
      <LogButtons />
      <PlanCard dayPlan={dayPlan} onOpenFlare={openFlareSheet} />
      {flareSheet.params && (
        <FlareSheet sheet={flareSheet} {...flareSheet.params} />
      )}
    </>
  );
}
