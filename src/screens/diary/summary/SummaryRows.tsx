import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';

import {AppText} from '../../../components/AppText';
import type {Figure} from '../describeFigures';

export function SummaryRow({
  label,
  children,
}: PropsWithChildren<{label: string}>): ReactElement {
  return (
    <View
      accessible
      className="flex-row flex-wrap items-center justify-between gap-x-3">
      <AppText className="max-w-full">{label}</AppText>
      {children}
    </View>
  );
}

export function FigureRows({
  figures,
}: {
  figures: readonly Figure[];
}): ReactElement {
  return (
    <View className="gap-2">
      {figures.map(({label, value, comparison}, index) => (
        <SummaryRow key={index} label={label}>
          {value !== null && (
            <View className="max-w-full flex-row flex-wrap items-baseline gap-x-2">
              <AppText variant="label">{value}</AppText>
              {comparison && (
                <AppText variant="secondary" color="textSecondary">
                  {comparison}
                </AppText>
              )}
            </View>
          )}
        </SummaryRow>
      ))}
    </View>
  );
}
