import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Info from 'lucide-react-native/icons/info';
import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Card} from '../../../components/Card';
import {IconButton} from '../../../components/IconButton';
import {Notice} from '../../../components/Notice';
import {useSheet} from '../../../components/sheet/useSheet';
import {getFlatCurveReason} from '../../../guidance';
import type {DayPlan} from '../../../hooks/plans/useDayPlan';
import {describeCurve, isCurveFlat} from '../chart/describeCurve';
import {PainChart} from '../chart/PainChart';
import {ExplanationSheet} from '../sheets/ExplanationSheet';

export function ExpectedPainCard({
  dayPlan,
  children,
}: PropsWithChildren<{dayPlan: DayPlan}>): ReactElement {
  const {t} = useTranslation('today');
  const explanationSheet = useSheet();
  const {blocks, curve, effects} = dayPlan;

  return (
    <>
      <Card
        title={t('curve.title')}
        subtitle={describeCurve(t, curve)}
        action={
          <IconButton
            label={t('explanation.open')}
            icon={Info}
            color="textSecondary"
            background="surface"
            onPress={() => explanationSheet.open({})}
          />
        }>
        <View className="-mt-2">
          <PainChart dayPlan={dayPlan} />
        </View>
        {isCurveFlat(curve) && (
          <Notice
            icon={Lightbulb}
            message={t(
              `curve.flatReasons.${getFlatCurveReason(blocks, effects)}`,
            )}
          />
        )}
        {children}
      </Card>
      {explanationSheet.params && (
        <ExplanationSheet sheet={explanationSheet} dayPlan={dayPlan} />
      )}
    </>
  );
}
