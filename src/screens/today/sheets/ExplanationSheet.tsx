import Compass from 'lucide-react-native/icons/compass';
import Sunrise from 'lucide-react-native/icons/sunrise';
import TrendingUpDown from 'lucide-react-native/icons/trending-up-down';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/Button';
import {IconTile} from '../../../components/IconTile';
import {ListRow} from '../../../components/ListRow';
import {Sheet} from '../../../components/sheet/Sheet';
import {EFFECT_HISTORY_DAY_COUNT} from '../../../guidance';
import {formatPainLevel} from '../../shared/formatPain';
import {ChartLegend} from '../chart/ChartLegend';
import {PainChart} from '../chart/PainChart';
import type {PlanSheetProps} from './planSheetProps';

const LEGEND_KINDS = ['expected', 'logged', 'block'] as const;

export function ExplanationSheet({
  sheet,
  dayPlan,
}: PlanSheetProps): ReactElement {
  const {t} = useTranslation('today');
  return (
    <Sheet
      control={sheet}
      title={t('explanation.title')}
      footer={<Button label={t('explanation.close')} onPress={sheet.close} />}>
      <PainChart dayPlan={dayPlan} />
      <ChartLegend
        items={LEGEND_KINDS.map(kind => ({
          kind,
          label: t(`chart.legend.${kind}`),
        }))}
      />
      <ListRow
        leading={<IconTile icon={Sunrise} />}
        title={t('explanation.start.title')}
        subtitle={t('explanation.start.message', {
          level: formatPainLevel(dayPlan.startLevel),
        })}
      />
      <ListRow
        leading={<IconTile icon={TrendingUpDown} />}
        title={t('explanation.activities.title')}
        subtitle={t('explanation.activities.message', {
          dayCount: EFFECT_HISTORY_DAY_COUNT,
        })}
      />
      <ListRow
        leading={<IconTile icon={Compass} />}
        title={t('explanation.limits.title')}
        subtitle={t('explanation.limits.message')}
      />
    </Sheet>
  );
}
